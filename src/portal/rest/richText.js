import { Parser } from 'htmlparser2';

const BLOCK_TAGS = /^(p|div|h\d|ul|ol|li|table|tr|blockquote|hr)$/;
const BOLD_TAGS = /^(b|strong|h\d|th)$/;
const HIDDEN_TAGS = /^(script|style|head|iframe|object|svg)$/;
const WEB_ADDRESS = /^https?:\/\//i;
// Editors leave paragraphs of spaces or underscores behind.
const SAYS_SOMETHING = /[^\s_]/;

const trimSpans = (spans) => {
  const kept = spans.slice(0, spans.findLastIndex(({ text }) => text.trim()) + 1);
  return kept.map((span, at) =>
    at === kept.length - 1 ? { ...span, text: span.text.trimEnd() } : span
  );
};

/**
 * HTML as paragraphs of plain text: `[{ marker, spans: [{ text, isBold, url }] }]`, where `marker`
 * is a list item's bullet or number. Styles, scripts, images and links that are not http(s) are dropped.
 */
export const toParagraphs = (html) => {
  const paragraphs = [{ marker: null, spans: [] }];
  const openTags = [];
  const isInside = (names) => openTags.some(({ name }) => names.test(name));

  const startParagraph = () => {
    if (paragraphs.at(-1).spans.length > 0) paragraphs.push({ marker: null, spans: [] });
  };

  const addText = (rawText) => {
    const { spans } = paragraphs.at(-1);
    const followsSpace = spans.length === 0 || /\s$/.test(spans.at(-1).text);
    const text = followsSpace ? rawText.replace(/^ /, '') : rawText;
    if (!text || (spans.length === 0 && !text.trim()) || isInside(HIDDEN_TAGS)) return;

    const isBold = isInside(BOLD_TAGS);
    const url = openTags.findLast(({ href }) => WEB_ADDRESS.test(href))?.href ?? null;
    const last = spans.at(-1);
    if (last?.isBold === isBold && last.url === url) last.text += text;
    else spans.push({ text, isBold, url });
  };

  const nextMarker = () => {
    const list = openTags.findLast(({ name }) => name === 'ol' || name === 'ul');
    return list?.name === 'ol' ? `${++list.itemCount}.` : '•';
  };

  new Parser({
    onopentag: (name, { href = '' }) => {
      if (BLOCK_TAGS.test(name)) startParagraph();
      if (name === 'li') paragraphs.at(-1).marker = nextMarker();
      if (name === 'br') addText('\n');
      if (/^t[dh]$/.test(name) && paragraphs.at(-1).spans.length > 0) addText(' · ');
      openTags.push({ name, href: name === 'a' ? href.trim() : '', itemCount: 0 });
    },
    ontext: (text) => addText(text.replace(/\s+/g, ' ')),
    onclosetag: (name) => {
      openTags.pop();
      if (BLOCK_TAGS.test(name)) startParagraph();
      if (name === 'li') paragraphs.at(-1).marker = null;
    },
  }).end(html);

  return paragraphs
    .filter(({ spans }) => spans.some(({ text }) => SAYS_SOMETHING.test(text)))
    .map(({ marker, spans }) => ({ marker, spans: trimSpans(spans) }));
};

export const toPlainText = (html) =>
  toParagraphs(html)
    .map(({ spans }) => spans.map(({ text }) => text).join(''))
    .join(' ');
