import sharp from 'sharp';

const JAR_ON_A_TABLE = `
  <svg xmlns="http://www.w3.org/2000/svg" width="720" height="960" viewBox="0 0 90 120">
    <rect width="90" height="120" fill="#D6D3D1" />
    <rect y="72" width="90" height="48" fill="#B08968" />
    <ellipse cx="47" cy="83" rx="19" ry="3" opacity="0.2" />
    <path d="M34 40 v4 q-5 3 -5 9 v25 q0 5 5 5 h22 q5 0 5 -5 v-25 q0 -6 -5 -9 v-4 Z"
      fill="#CCFBF1" fill-opacity="0.55" stroke="#5E8B86" stroke-width="0.7" />
    <rect x="32" y="34" width="26" height="7" rx="1.5" fill="#CA8A04" />
    <path d="M33 55 v20" stroke="white" stroke-width="1.8" stroke-linecap="round" opacity="0.8" />
  </svg>`;

/** What the camera sees in a screenshot. */
export function drawJarJpeg(): Promise<Buffer> {
  return sharp(Buffer.from(JAR_ON_A_TABLE)).jpeg().toBuffer();
}
