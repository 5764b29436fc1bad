import type { FloorView, RoomView } from '../../domain/boardView';
import { spacing } from '../../theme';

export const TILE_GAP = spacing.xs;
export const FLOOR_LABEL_HEIGHT = 32;

const MIN_TILE_WIDTH = 80;
const MAX_TILE_WIDTH = 200;
const MIN_TILE_HEIGHT = 64;
const TILE_ASPECT_RATIO = 1.5;

export interface GridArea {
  width: number;
  /** The height that the grid should fit in. Zero asks for the smallest tiles. */
  height: number;
  fontScale: number;
}

export interface GridLayout {
  columnCount: number;
  tileWidth: number;
  tileHeight: number;
}

export type GridItem =
  { type: 'floor'; key: string; name: string } | { type: 'rooms'; key: string; rooms: RoomView[] };

function createLayout({ width, fontScale }: GridArea, columnCount: number): GridLayout {
  const tileWidth = Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
  const tileHeight = Math.max(MIN_TILE_HEIGHT * fontScale, tileWidth / TILE_ASPECT_RATIO);
  return { columnCount, tileWidth, tileHeight: Math.round(tileHeight) };
}

function getGridHeight(roomCounts: number[], { columnCount, tileHeight }: GridLayout): number {
  return roomCounts.reduce(
    (sum, count) =>
      sum + FLOOR_LABEL_HEIGHT + Math.ceil(count / columnCount) * (tileHeight + TILE_GAP),
    0,
  );
}

/** Picks the largest tiles that show every floor in `area`, or the smallest if none do. */
export function chooseGridLayout(area: GridArea, roomCounts: number[]): GridLayout {
  const minColumnWidth = MIN_TILE_WIDTH * Math.max(area.fontScale, 1) + TILE_GAP;
  const maxColumnCount = Math.max(1, Math.floor((area.width + TILE_GAP) / minColumnWidth));
  const occupiedRoomCounts = roomCounts.filter((count) => count > 0);

  for (let columnCount = 1; columnCount < maxColumnCount; columnCount++) {
    const layout = createLayout(area, columnCount);
    const isFitting = getGridHeight(occupiedRoomCounts, layout) <= area.height;
    if (isFitting && layout.tileWidth <= MAX_TILE_WIDTH) return layout;
  }
  return createLayout(area, maxColumnCount);
}

/** Flattens `floors` into list items: each floor's name, then its rooms in rows. */
export function buildGridItems(floors: readonly FloorView[], columnCount: number): GridItem[] {
  return floors
    .filter((floor) => floor.rooms.length > 0)
    .flatMap(({ id, name, rooms }): GridItem[] => [
      { type: 'floor', key: id, name },
      ...Array.from({ length: Math.ceil(rooms.length / columnCount) }, (_, rowIndex) => ({
        type: 'rooms' as const,
        key: `${id}:${rowIndex}`,
        rooms: rooms.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      })),
    ]);
}
