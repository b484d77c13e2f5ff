import {getDemoAssets} from '.';

test('returns both images of a catalog exercise', () => {
  expect(getDemoAssets('push_up')).toEqual({
    animation: expect.anything(),
    thumbnail: expect.anything(),
  });
});

test('returns undefined for an exercise without a demo', () => {
  expect(getDemoAssets('custom_sled_push')).toBeUndefined();
});
