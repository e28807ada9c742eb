import { expect } from '@playwright/test';

export const mapCanvas = (page) => page.locator('.maplibregl-canvas').filter({ visible: true }).last();

/** A handle on the visible MapLibre map. It is found in React's tree, so the app needs no hook for tests. */
export async function mapHandle(page) {
  await mapCanvas(page).waitFor();
  const container = await mapCanvas(page).evaluateHandle((canvas) => canvas.closest('.maplibregl-map'));
  return page.waitForFunction((element) => {
    const owner = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))].return;
    for (const fiber of [owner, owner.alternate]) {
      for (let hook = fiber?.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.map?.queryRenderedFeatures) return hook.memoizedState.map;
      }
    }
  }, container);
}

/** Resolves once the camera rests and everything in view is drawn. */
export async function mapAtRest(page) {
  const map = await mapHandle(page);
  await page.waitForFunction((map) => map.loaded() && !map.isMoving(), map);
  return map;
}

/** What is drawn in view right now. `overlay` is null for the base map. Use it in `expect.poll`. */
export async function drawnFeatures(page, overlayId?) {
  const features = await (
    await mapHandle(page)
  ).evaluate((map) =>
    map.queryRenderedFeatures().map(({ source, sourceLayer, layer, properties, geometry }) => ({
      overlay: source.startsWith('overlay:') ? source.slice('overlay:'.length) : null,
      source,
      sourceLayer,
      layerType: layer.type,
      geometryType: geometry.type,
      properties: { ...properties },
    })),
  );
  return overlayId ? features.filter(({ overlay }) => overlay === overlayId) : features;
}

export const expectDrawn = (page, overlayId) =>
  expect.poll(async () => (await drawnFeatures(page, overlayId)).length).toBeGreaterThan(0);

/** The GeoJSON that an overlay holds, in view or not. */
export const overlayData = async (page, overlayId) =>
  (await mapHandle(page)).evaluate((map, id) => map.getSource(`overlay:${id}`)?.getData(), overlayId);

/** Where a position lies in the page, for `page.mouse` and `page.touchscreen`. */
export const pagePointOf = async (page, at) =>
  (await mapAtRest(page)).evaluate((map, { lat, lon }) => {
    const { left, top } = map.getCanvas().getBoundingClientRect();
    const { x, y } = map.project([lon, lat]);
    return { x: left + x, y: top + y };
  }, at);

export async function pressMapAt(page, at) {
  const { x, y } = await pagePointOf(page, at);
  await page.mouse.click(x, y);
}

export async function dragOnMap(page, from, to) {
  const [start, end] = [await pagePointOf(page, from), await pagePointOf(page, to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await page.mouse.up();
}
