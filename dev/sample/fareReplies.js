// The REST replies about fares and sales points. The prices are made up.
const ZONES = ['A', 'B', 'C', 'D'];
const SHOP_TYPES = ['ESTANCO', 'Kiosco', 'papelería', ''];

export const zones = () => ({ zonas: ZONES.map((id) => ({ idZona: id, nombre: `ZONA ${id}` })) });

// Each pair comes in one order only.
export const jumps = () => ({
  saltos: ZONES.flatMap((origen, first) =>
    ZONES.slice(first).map((destino, count) => ({ origen, destino, saltos: `${count}` }))
  ),
});

// Three jumps have no fare, to show a trip without a price.
export const intercityFares = () => ({
  tarifasInterurbanas: [
    { saltos: '0', bs: '1.5000000', tarjeta: '.6000000' },
    { saltos: '1', bs: '1.7500000', tarjeta: '.7000000' },
    { saltos: '2', bs: '2.1000000', tarjeta: '.9500000' },
  ],
});

export const urbanFares = ({ towns }) => ({
  tarifasUrbanas: [{ nombre: towns[0], tu: '0.35', importeUsuario: '0.80' }],
});

export const salesPoints = ({ listedStops }) => ({
  puntosVenta: listedStops.map(({ id, town, lat, lng }, index) => ({
    idComercio: `${id}`,
    tipo: SHOP_TYPES[index % SHOP_TYPES.length],
    direccion: `Calle Nueva, ${id}`,
    municipio: town,
    nucleo: town,
    latitud: `${lat + 0.0015}`,
    longitud: `${lng - 0.001}`,
  })),
});
