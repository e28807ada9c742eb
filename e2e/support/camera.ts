/** Gives the page a camera, and returns how to hold a picture in front of it. Needs the `camera` permission. */
export async function attachCamera(page) {
  const canvas = await page.evaluateHandle(() => {
    const sensor = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = sensor.getContext('2d');
    // A canvas sends a frame only when something is drawn.
    setInterval(() => context.fillRect(0, 0, 1, 1), 100);
    navigator.mediaDevices.getUserMedia = async () => sensor.captureStream();
    return sensor;
  });
  return (picture) =>
    canvas.evaluate(
      async (sensor, bytes) => {
        const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const context = sensor.getContext('2d');
        context.reset();
        context.fillRect(0, 0, sensor.width, sensor.height);
        // Nobody holds a phone straight.
        context.rotate(0.08);
        context.drawImage(image, 130, 10, 410, 410);
      },
      [...picture],
    );
}
