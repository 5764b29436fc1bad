import type { RoomView } from '../../domain/boardView';

/** The sheets that open directly on the Building screen. */
export type BuildingSheet =
  | { kind: 'newFloor' }
  | { kind: 'editFloor'; floorId: string }
  | { kind: 'reorderFloors' }
  | { kind: 'newRoom'; floorId: string; template?: RoomView }
  | { kind: 'room'; roomId: string };

export type OpenBuildingSheet = (sheet: BuildingSheet) => void;
