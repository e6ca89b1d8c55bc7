// For each consortium: its city, then four towns. The sample places them by role, not where they are.
export const TOWNS = {
  1: ['Sevilla', 'Santiponce', 'Guillena', 'Dos Hermanas', 'Gerena'],
  2: ['Cádiz', 'Puerto Real', 'Jerez de la Frontera', 'San Fernando', 'Rota'],
  3: ['Granada', 'Maracena', 'Atarfe', 'Ogíjares', 'Pinos Puente'],
  4: ['Málaga', 'Campanillas', 'Cártama', 'Rincón de la Victoria', 'Pizarra'],
  5: ['Algeciras', 'Los Barrios', 'Castellar', 'Tarifa', 'Jimena de la Frontera'],
  6: ['Almería', 'Huércal de Almería', 'Benahadux', 'El Alquián', 'Gádor'],
  7: ['Jaén', 'Torredelcampo', 'Torredonjimeno', 'La Guardia de Jaén', 'Martos'],
  8: ['Córdoba', 'Villarrubia', 'Almodóvar del Río', 'Santa Cruz', 'Posadas'],
  9: ['Huelva', 'Aljaraque', 'Cartaya', 'Palos de la Frontera', 'Lepe'],
};
