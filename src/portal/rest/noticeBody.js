import { z } from 'zod';

import { code, text } from './fields';
import { toParagraphs } from './richText';

const html = text.transform(toParagraphs);

const reply = z.object({ idNoticia: code, texto: html, textoEng: html, resumen: html });

/** A notice's full text as paragraphs, from the first field that has any. */
export const fetchNoticeBody = async (portal, noticeId) => {
  const notice = await portal.get(`noticias/${portal.toPortalId(noticeId)}`, reply);
  return [notice.texto, notice.textoEng, notice.resumen].find((body) => body.length > 0) ?? [];
};
