import { SaxesParser } from 'saxes';

/** Reads GPX with a strict parser that shares no code with the writer. An element is `{ name, uri, attributes, text, children }`. */
export function readGpx(xml) {
  const open = [{ children: [] }];
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', ({ name, uri, attributes }) => {
    const values = Object.fromEntries(Object.values(attributes).map((attribute) => [attribute.name, attribute.value]));
    open.at(-1).children.push({ name, uri, attributes: values, text: '', children: [] });
    open.push(open.at(-1).children.at(-1));
  });
  parser.on('text', (text) => (open.at(-1).text += text));
  parser.on('closetag', () => open.pop());
  parser.write(xml).close();

  const [root] = open[0].children;
  const waypoints = root.children
    .filter(({ name }) => name === 'wpt')
    .map(({ attributes, children }) => ({
      lat: Number(attributes.lat),
      lon: Number(attributes.lon),
      ...Object.fromEntries(children.map(({ name, text }) => [name, text])),
    }));
  return { root, waypoints, summits: waypoints.filter(({ type }) => type === 'summit') };
}
