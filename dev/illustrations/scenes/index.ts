import { buildingScenes } from './buildings';
import { interiorScenes } from './interiors';
import { objectScenes } from './objects';
import { rescueScenes } from './rescue';
import { roadScenes } from './roads';

/** SVG fragments of each article illustration, in painting order. */
export const scenes = {
  ...buildingScenes,
  ...interiorScenes,
  ...objectScenes,
  ...rescueScenes,
  ...roadScenes,
};

export type SceneName = keyof typeof scenes;
