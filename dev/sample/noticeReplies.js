// The REST replies about notices, dated from today so that they are always recent.
import { DAY_MS } from '../../src/transit/days';

const NOTICES = [
  {
    idNoticia: '1',
    daysAgo: 20,
    titulo: 'Nuevos puntos de recarga',
    resumen: 'La tarjeta ya se puede recargar en más estancos.',
    categoria: 'GENERAL',
    lineas: null,
    texto: '<p>&nbsp;</p>',
  },
  {
    idNoticia: '2',
    daysAgo: 2,
    titulo: 'Desvío de la M-20 por obras',
    resumen: 'La parada de Pza. Mayor se traslada unos metros.',
    categoria: 'AUTOBUSES',
    lineas: '2, ',
    texto: `<p style="color: red">Por obras en la calzada, la l&iacute;nea <strong>M-20</strong> cambia su recorrido:</p>
      <ul><li>La parada se traslada frente al mercado.</li><li>Puede haber retrasos de cinco minutos.</li></ul>
      <p>Consulta el <a href="https://example.org/plano">plano del desv&iacute;o</a>.</p>`,
  },
];

export const noticeList = (now) => ({
  noticias: NOTICES.map(({ daysAgo, texto, ...notice }) => ({
    ...notice,
    fechaInicio: new Date(now - daysAgo * DAY_MS).toISOString().slice(0, 10),
    fechafin: null,
  })),
});

export const noticeDetail = (id) => NOTICES.find(({ idNoticia }) => idNoticia === id);
