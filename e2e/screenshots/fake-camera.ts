import type { Page } from '@playwright/test';

const SCENES = {
  sunny: { sky: '#E9F3FA', grass: '#8DB863', shirt: '#2B5F9E', skin: '#E2B08C', cap: '#FFFFFF' },
  evening: { sky: '#F3D9A8', grass: '#6C9455', shirt: '#A03A2B', skin: '#9C6846', cap: '#22303F' },
};

function buildSceneSvg({ sky, grass, shirt, skin, cap }: typeof SCENES.sunny): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="960">
    <rect width="540" height="960" fill="${sky}"/>
    <path d="M0 470Q90 380 190 450T380 430T540 420V960H0Z" fill="#4C7A56"/>
    <path d="M0 540Q270 470 540 530V960H0Z" fill="${grass}"/>
    <rect x="230" y="480" width="80" height="140" fill="${skin}"/>
    <path d="M30 960Q30 610 225 580L270 620L315 580Q510 610 510 960Z" fill="${shirt}"/>
    <ellipse cx="270" cy="420" rx="100" ry="124" fill="${skin}"/>
    <path d="M150 392L168 360Q180 270 270 270T372 360L390 392Q270 350 150 392Z" fill="${cap}"/>
  </svg>`;
}

/** Replaces Chromium's dark test pattern with a bright picture, as a camera outdoors would give. */
export async function setCameraScene(page: Page, scene: keyof typeof SCENES): Promise<void> {
  await page.evaluate(async (svg) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 540, height: 960 });
    setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 250);

    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async () => {
      const microphone = await getUserMedia({ audio: true });
      return new MediaStream([...microphone.getTracks(), ...canvas.captureStream().getTracks()]);
    };
  }, buildSceneSvg(SCENES[scene]));
}
