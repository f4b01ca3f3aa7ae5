/** Gives the page a camera that films a canvas. `hold(png)` shows it a picture, or with none a wall. */
export async function fakeCamera(page) {
  await page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const context = canvas.getContext('2d');
    let picture;
    const draw = () => {
      context.reset();
      context.fillStyle = 'gray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (!picture) return;
      const scale = 600 / picture.height;
      context.translate(canvas.width / 2, canvas.height / 2);
      context.rotate(0.2);
      context.scale(scale, scale);
      context.drawImage(picture, -picture.width / 2, -picture.height / 2);
    };
    window.holdToCamera = async (base64) => {
      const bytes = base64 && Uint8Array.from(atob(base64), (letter) => letter.charCodeAt());
      picture = bytes && (await createImageBitmap(new Blob([bytes])));
      draw();
    };
    navigator.mediaDevices.getUserMedia = async () => {
      setInterval(draw, 200);
      return canvas.captureStream();
    };
  });
  return {
    hold: (png) => page.evaluate((base64) => window.holdToCamera(base64), png?.toString('base64')),
  };
}
