import qrCode from 'qrcode-terminal';

type Addresses = { previewUrl: string; expoGoUrl: string; serverUrl: string };

export function printBanner({ previewUrl, expoGoUrl, serverUrl }: Addresses): void {
  qrCode.generate(expoGoUrl, { small: true });
  console.log(`Binocle is starting. Ctrl-C stops it.

  In a browser  ${previewUrl}
  On a phone    ${expoGoUrl}  (scan the code for Expo Go, on the same Wi-Fi)
  The API       ${serverUrl}
`);
}
