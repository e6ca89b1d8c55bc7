export const toPin = ({ id, name, lat, lng }, kind) => ({ id, kind, lat, lng, label: name });
