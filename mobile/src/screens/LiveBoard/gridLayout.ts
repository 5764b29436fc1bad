import type { FloorView, RoomView } from '../../domain/boardView';
import { spacing } from '../../theme';

export const TILE_GAP = spacing.xs;
export const FLOOR_LABEL_HEIGHT = 32;

const MIN_TILE_WIDTH = 80;
const MAX_TILE_WIDTH = 280;
const MIN_TILE_HEIGHT = 64;
const MAX_TILE_HEIGHT = 160;
const TILE_ASPECT_RATIO = 1.5;
/** Floors with few rooms get wider tiles, down to this many columns. */
const MIN_FILLED_COLUMN_COUNT = 3;
/** Tiles are wide enough for the longest room name, up to this length. */
const MAX_FITTED_NAME_LENGTH = 14;
const LARGE_TEXT_MIN_TILE_HEIGHT = 92;
/** The average width of a character in a room's name. */
const CHARACTER_WIDTHS = { regular: 9.5, large: 17 };

export interface GridArea {
  width: number;
  /** The height that the grid should fit in. Zero asks for the smallest tiles. */
  height: number;
  fontScale: number;
}

export interface GridContent {
  /** The number of rooms on each floor that has any. */
  roomCounts: number[];
  /** The length of the longest room name. */
  nameLength: number;
}

export interface GridLayout {
  columnCount: number;
  tileWidth: number;
  tileHeight: number;
  hasLargeText: boolean;
}

export type GridItem =
  { type: 'floor'; key: string; name: string } | { type: 'rooms'; key: string; rooms: RoomView[] };

export function measureGridContent(floors: readonly FloorView[]): GridContent {
  return {
    roomCounts: floors.map((floor) => floor.rooms.length).filter((count) => count > 0),
    nameLength: Math.max(...floors.flatMap((floor) => floor.rooms.map(({ name }) => name.length))),
  };
}

function getRequiredWidth({ nameLength }: GridContent, textSize: 'regular' | 'large'): number {
  const nameWidth = Math.min(nameLength, MAX_FITTED_NAME_LENGTH) * CHARACTER_WIDTHS[textSize];
  return Math.max(MIN_TILE_WIDTH, nameWidth + spacing.md);
}

function createLayout(area: GridArea, content: GridContent, columnCount: number): GridLayout {
  const { width, fontScale } = area;
  const tileWidth = Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
  const preferredHeight =
    area.height > 0 ? Math.min(tileWidth / TILE_ASPECT_RATIO, MAX_TILE_HEIGHT) : 0;
  const tileHeight = Math.round(Math.max(MIN_TILE_HEIGHT * fontScale, preferredHeight));
  const hasLargeText =
    tileHeight >= LARGE_TEXT_MIN_TILE_HEIGHT * fontScale &&
    tileWidth >= getRequiredWidth(content, 'large') * fontScale;
  return { columnCount, tileWidth, tileHeight, hasLargeText };
}

function getGridHeight({ roomCounts }: GridContent, layout: GridLayout): number {
  const rowCount = roomCounts.reduce(
    (sum, count) => sum + Math.ceil(count / layout.columnCount),
    0,
  );
  return roomCounts.length * FLOOR_LABEL_HEIGHT + rowCount * (layout.tileHeight + TILE_GAP);
}

/** Picks the largest tiles that show every floor in `area`, or the smallest if none do. */
export function chooseGridLayout(area: GridArea, content: GridContent): GridLayout {
  const minColumnWidth =
    getRequiredWidth(content, 'regular') * Math.max(area.fontScale, 1) + TILE_GAP;
  const maxColumnCount = Math.max(1, Math.floor((area.width + TILE_GAP) / minColumnWidth));

  for (let columnCount = 1; columnCount < maxColumnCount; columnCount++) {
    const layout = createLayout(area, content, columnCount);
    const isFitting = getGridHeight(content, layout) <= area.height;
    if (isFitting && layout.tileWidth <= MAX_TILE_WIDTH) return layout;
  }
  const filledColumnCount = Math.max(MIN_FILLED_COLUMN_COUNT, ...content.roomCounts);
  // A grid that scrolls anyway gains nothing from tall tiles.
  return createLayout({ ...area, height: 0 }, content, Math.min(maxColumnCount, filledColumnCount));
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
