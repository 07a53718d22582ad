import fc from 'fast-check';

import { FOOTER, layOutPage } from './page-layout';

test('any image is whole, unstretched and clear of the footer, on an A4 page that lies as it does', () => {
  const side = fc.integer({ min: 1, max: 16_000 });
  const property = fc.property(side, side, (width, height) => {
    const { page, image } = layOutPage({ width, height });
    expect(page).toEqual(width > height ? { width: 842, height: 595 } : { width: 595, height: 842 });
    expect(image.width / width / (image.height / height)).toBeCloseTo(1, 9);
    expect(Math.min(image.x, image.y, page.width - image.x - image.width)).toBeGreaterThan(17);
    expect(page.height - image.y - image.height).toBeGreaterThan(FOOTER.baseline + FOOTER.fontSize);
    expect(Math.max(image.width / page.width, image.height / page.height)).toBeGreaterThan(0.9);
  });
  fc.assert(property, { seed: 1 });
});
