const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const SOURCE = './apps/mobile/src';

/** From the top down. A folder may import only from the rows below its own. */
const LAYERS = [
  ['navigation'],
  ['features', 'widgets'],
  ['state', 'components'],
  ['services', 'theme', 'locales', 'routes', 'generated'],
];

const inSource = (folder) => `${SOURCE}/${folder}`;

const oneWay = LAYERS.flatMap((row, depth) =>
  row.map((folder) => {
    const beside = row.filter((other) => other !== folder);
    const above = LAYERS.slice(0, depth).flat();
    return { target: inSource(folder), from: [...above, ...beside, 'phone'].map(inSource) };
  }),
);

const featuresFolder = path.join(__dirname, '..', inSource('features'));
const features = existsSync(featuresFolder) ? readdirSync(featuresFolder) : [];

const featuresApart = features.map((feature) => ({
  target: inSource(`features/${feature}`),
  from: inSource('features'),
  except: [`./${feature}`],
}));

module.exports = [
  ...oneWay,
  ...featuresApart,
  { target: ['./apps', './packages'], from: './dev' },
  { target: './packages', from: './apps' },
  { target: ['./packages/almanac', SOURCE], from: './packages/painter' },
];
