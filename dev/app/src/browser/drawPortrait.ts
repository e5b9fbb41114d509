const PORTRAIT_SIZE = { width: 720, height: 960 };

/** [fill colour, SVG path], back to front. */
const SHAPES = [
  ['#0F3A4A', 'M40 960C50 790 160 730 290 706H430C560 730 670 790 680 960Z'],
  ['#F59E0B', 'M120 960C124 850 140 790 170 752L270 710 330 960ZM600 960C596 850 580 790 550 752L450 710 390 960Z'],
  ['#E5E7EB', 'M124 872H309L318 908H121ZM596 872H411L402 908H599Z'],
  ['#B57B54', 'M296 590H424V706C410 770 310 770 296 706Z'],
  ['#B57B54', 'M192 462a24 38 0 1 0 48 0a24 38 0 1 0-48 0ZM480 462a24 38 0 1 0 48 0a24 38 0 1 0-48 0Z'],
  ['#CF966B', 'M220 420C220 220 500 220 500 420 500 560 440 642 360 642S220 560 220 420Z'],
  [
    '#2A1F1C',
    'M214 440C180 290 260 226 360 226S540 290 506 440C490 390 478 356 452 332 390 360 310 356 268 336 240 360 228 396 214 440Z',
  ],
  ['#2A1F1C', 'M270 412Q302 390 334 406L332 416Q302 404 272 420ZM450 412Q418 390 386 406L388 416Q418 404 448 420Z'],
  ['#2A1F1C', 'M292 452a12 14 0 1 0 24 0a12 14 0 1 0-24 0ZM404 452a12 14 0 1 0 24 0a12 14 0 1 0-24 0Z'],
  ['#B57B54', 'M360 464L384 520Q360 534 336 520Z'],
  ['#FFFFFF', 'M314 556Q360 566 406 556Q360 606 314 556Z'],
] as const;

/** Returns a JPEG data URL of a drawn site worker. */
export function drawPortrait(): string {
  const canvas = Object.assign(document.createElement('canvas'), PORTRAIT_SIZE);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser has no 2d canvas context');
  }
  const background = context.createLinearGradient(0, 0, 0, canvas.height);
  background.addColorStop(0, '#9CCBE6');
  background.addColorStop(1, '#EFE3CF');
  context.fillStyle = background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const [color, path] of SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg', 0.85);
}
