// The format of src/assets/towns.tsv, with tab-separated fields. A line that starts with "#" holds
// the fields that the towns below it share:
//   #countryCode  region  regionCode  timeZone
//   id  name  lat  lng  population

export function formatTownList(towns) {
  const linesByHeader = new Map();
  for (const town of towns) {
    const header = `#${[town.countryCode, town.region, town.regionCode, town.timeZone].join("\t")}`;
    if (!linesByHeader.has(header)) linesByHeader.set(header, [header]);
    linesByHeader
      .get(header)
      .push([town.id, town.name, town.lat, town.lng, town.population].join("\t"));
  }
  return `${[...linesByHeader.values()].flat().join("\n")}\n`;
}

export function parseTownList(text) {
  const towns = [];
  let sharedFields;
  for (const line of text.split(/\r?\n/)) {
    if (line.startsWith("#")) {
      const [countryCode, region, regionCode, timeZone] = line.slice(1).split("\t");
      sharedFields = { countryCode, region, regionCode, timeZone };
    } else if (line) {
      const [id, name, lat, lng, population] = line.split("\t");
      towns.push({
        id,
        name,
        lat: Number(lat),
        lng: Number(lng),
        population: Number(population),
        ...sharedFields,
      });
    }
  }
  return towns;
}
