import type { Sharp } from 'sharp';

import { createColorScale, createNoise, HEIGHT, renderPixels, WIDTH } from './canvas';

const PANEL_WIDTH = WIDTH / 3;
const PANEL_HEIGHT = HEIGHT / 3;
const FRAME_WIDTH = 40;
const MOLDING_WIDTH = 22;

export function renderWalnut(): Sharp {
  const sampleNoise = createNoise('walnut');
  const getWoodColor = createColorScale('#1c0f09', '#422616', '#6b4226', '#93623a', '#b98a58');

  /** Returns the lightness offset of the grain of board `boardIndex`, which runs along `y`. */
  function sampleGrain(x: number, y: number, boardIndex: number): number {
    const offset = boardIndex * 13;
    const warpedX = x + 34 * sampleNoise(x / 260 + offset, y / 520, 3);
    const radius = Math.hypot(warpedX, 46) + y * 0.085;
    const ringPhase = radius / 13 + 1.6 * sampleNoise(radius / 50, offset) + 100;
    const ring = Math.sin(Math.PI * (ringPhase % 1) ** 2.4);
    const pores = sampleNoise(warpedX / 3, y / 70 + offset);
    return 0.12 * sampleNoise(radius / 60, y / 1100 + offset, 2) - 0.085 * ring + 0.06 * pores;
  }

  return renderPixels((x, y) => {
    const localX = (x % PANEL_WIDTH) - PANEL_WIDTH / 2;
    const localY = (y % PANEL_HEIGHT) - PANEL_HEIGHT / 2;
    const insetX = PANEL_WIDTH / 2 - FRAME_WIDTH - Math.abs(localX);
    const insetY = PANEL_HEIGHT / 2 - FRAME_WIDTH - Math.abs(localY);
    const light = 0.6 - Math.hypot(x - 420, (y - 700) * 0.55) / 5200;
    if (insetY < 0) {
      const joint = insetY > -3 ? 0.12 : 0;
      return getWoodColor(light - 0.06 - joint + sampleGrain(y + 300, x, 20) * 0.8);
    }
    if (insetX < 0) return getWoodColor(light - 0.06 + sampleGrain(x + 300, y * 0.3, 30) * 0.8);
    const inset = Math.min(insetX, insetY);
    const lightDirection = insetX < insetY ? Math.sign(localX) * 0.6 : Math.sign(localY);
    const grain = sampleGrain(
      localX,
      localY,
      Math.floor(x / PANEL_WIDTH) + 3 * Math.floor(y / PANEL_HEIGHT),
    );
    if (inset < MOLDING_WIDTH) {
      const slope = 0.04 - 0.15 * Math.cos((inset / MOLDING_WIDTH) * 3 * Math.PI);
      return getWoodColor(light - 0.12 + lightDirection * slope + grain * 0.3);
    }
    const shadow = (0.2 - lightDirection * 0.12) * Math.exp((MOLDING_WIDTH - inset) / 13);
    return getWoodColor(light + grain - shadow);
  });
}
