import sharp from "sharp";

const PIPES = `<g fill="none" stroke="#fff" stroke-width="44" stroke-linejoin="round">
  <path d="M-20 380h250V200h290v130h460"/></g>
  <g fill="#C9D6FF"><rect x="110" y="344" width="26" height="72" rx="6"/>
  <rect x="362" y="164" width="26" height="72" rx="6"/><rect x="700" y="294" width="26" height="72" rx="6"/></g>`;

const SNOWFLAKE = `<g stroke="#fff" stroke-width="10" stroke-linecap="round" transform="translate(760 140)">
  <path d="M0-60V60"/><path d="M0-60V60" transform="rotate(60)"/><path d="M0-60V60" transform="rotate(120)"/></g>`;

const VAN = `<rect y="420" width="960" height="120" fill="#1B2352" opacity=".25"/>
  <path d="M230 160h370q30 0 50 25l90 110q20 10 20 40v75H210V180q0-20 20-20z" fill="#fff"/>
  <path d="M580 195h30l80 100H580z" fill="#9CC8F5"/><rect x="210" y="340" width="550" height="18" fill="#2F62D4"/>
  <path d="M390 200c22 28 38 46 38 70a38 38 0 0 1-76 0c0-24 16-42 38-70z" fill="#2F62D4"/>
  <g fill="#1B2352" stroke="#fff" stroke-width="10"><circle cx="320" cy="410" r="48"/><circle cx="650" cy="410" r="48"/></g>`;

async function drawPhoto(shapes, [startColor, endColor]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient>
    <rect width="960" height="540" fill="url(#background)"/>${shapes}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return bytes.toString("base64");
}

export const drawFrozenPipesPhoto = () => drawPhoto(PIPES + SNOWFLAKE, ["#3D8FD9", "#8FCBEF"]);
export const drawVanPhoto = () => drawPhoto(VAN, ["#58A6E8", "#F7D9A0"]);
