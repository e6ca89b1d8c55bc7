import { foldText } from '../../transit/foldText';
import { tidyName } from '../names';

// Seville appends remarks to its towns: "QUINTO (Dos Hermanas) zonaC".
const REMARKS = / ?\(.*| zona ?[a-z]$/i;
const OPEN_COUNTRY = 'diseminado';

/** A town as riders know it. A village or estate also names its municipality. */
export const townName = ({ nucleo, municipio }) => {
  const town = tidyName(nucleo.replace(REMARKS, ''));
  const municipality = tidyName(municipio);
  const [foldedTown, foldedMunicipality] = [town, municipality].map(foldText);

  if (!town || foldedTown === OPEN_COUNTRY) return municipality;
  if (foldedTown.includes(foldedMunicipality) || foldedMunicipality.includes(foldedTown))
    return town;
  return `${town} (${municipality})`;
};
