import sharp from 'sharp';

const BUNK_BED_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
  <rect width="400" height="300" fill="#E9DFCF"/>
  <rect y="240" width="400" height="60" fill="#B58A5C"/>
  <rect x="296" y="44" width="76" height="112" fill="#BFE0F2" stroke="#FFF" stroke-width="6"/>
  <path d="M284 36h26q-4 70 4 140h-30z" fill="#C9694A"/>
  <g fill="#FFF">
    <rect x="44" y="92" width="214" height="20" rx="6"/>
    <rect x="50" y="78" width="48" height="16" rx="8"/>
    <rect x="44" y="202" width="214" height="20" rx="6"/>
    <rect x="52" y="186" width="48" height="16" rx="8" transform="rotate(-8 76 194)"/>
  </g>
  <g fill="#3F7391">
    <rect x="108" y="86" width="150" height="26" rx="8"/>
    <path d="M120 204q24-26 56-10t82 0v46q-70 14-138-18z"/>
  </g>
  <path d="M40 56v214M262 56v214M40 116h222M40 226h222" stroke="#7A5632" stroke-width="9"/>
</svg>`;

/** A JPEG of a bunk bed, for uploads. */
export function createSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(BUNK_BED_SVG)).jpeg().toBuffer();
}
