import { AccessibilityInfo, PixelRatio } from 'react-native';
import { display } from './display';

it("returns the system's font scale", () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.3);

  expect(display.getFontScale()).toBe(1.3);
});

it('counts an unreadable reduced-motion setting as off', async () => {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockRejectedValueOnce(new Error('unavailable'));

  expect(await display.isReducedMotionEnabled()).toBe(false);
});
