// Draws every launcher, notification and browser icon from icon.svg.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const NAVY = '#152D5E';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const source = await readFile(new URL('icon.svg', import.meta.url), 'utf8');
const mark = source.replace(/<\/?svg[^>]*>|<!--.*?-->/g, '').replace(/\s+/g, ' ');

/** Without `radius` there is no navy tile behind the mark. */
function draw({scale, radius}) {
  const tile =
    radius === undefined ? '' : `<rect width="100" height="100" rx="${radius}" fill="${NAVY}"/>`;
  const placed = `<g transform="translate(50 50) scale(${scale}) translate(-50 -52)">${mark}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${tile}${placed}</svg>\n`;
}

const render = (svg, pixels) => sharp(Buffer.from(svg), {density: 1440}).resize(pixels);

async function save(path, content) {
  const file = new URL(`../${path}`, import.meta.url);
  await mkdir(new URL('.', file), {recursive: true});
  await writeFile(file, typeof content === 'string' ? content : await content.png().toBuffer());
}

const rounded = draw({scale: 0.95, radius: 22});
await save('web/public/favicon.svg', rounded);
// The launchers that use these cut their own shape, and the App Store refuses an alpha channel.
const square = draw({scale: 0.9, radius: 0});
for (const [path, pixels] of [
  ['web/public/icon-192.png', 192],
  ['web/public/icon-512.png', 512],
  ['ios/Carpool/Images.xcassets/AppIcon.appiconset/AppIcon.png', 1024],
]) {
  await save(path, render(square, pixels).removeAlpha());
}

for (const [density, factor] of Object.entries(ANDROID_DENSITIES)) {
  for (const [kind, name, svg, points] of [
    ['mipmap', 'ic_launcher', rounded, 48],
    // An adaptive icon is sure to show only its middle 66 points.
    ['mipmap', 'ic_launcher_foreground', draw({scale: 0.6}), 108],
    ['drawable', 'ic_notification', draw({scale: 1.4}), 24],
  ]) {
    const path = `android/app/src/main/res/${kind}-${density}/${name}.png`;
    await save(path, render(svg, points * factor));
  }
}
