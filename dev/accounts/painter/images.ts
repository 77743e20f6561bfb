import { drawnPng } from '../../harness/signing';

/** A paint roller. */
export async function drawLogo(colour: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320">
    <rect width="320" height="320" rx="64" fill="${colour}"/>
    <path d="M230 98h28v62H156v36" fill="none" stroke="#FFF" stroke-width="13" stroke-linejoin="round"/>
    <rect x="64" y="66" width="168" height="64" rx="16" fill="#F6C453"/>
    <rect x="139" y="192" width="34" height="74" rx="12" fill="#FFF"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const drawSignature = () =>
  drawnPng(
    'M60 60c40-22 80-26 70 10-14 60-30 130-66 114-24-14 40-70 110-70l22-66 12 84 42-84c-6 60-4 100 22 82 20-36 34-20 26 2 22 4 28-34 44-26-8 34 18 34 36-50-8 90 2 84 24 52 8 40 28 20 40 0 10 34 40 24 66-50-8 70 0 84 40 66M170 176c120-20 260-26 380-16',
  );
