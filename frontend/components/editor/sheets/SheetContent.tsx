import type { ReactElement } from 'react';

import type { EditorSheet } from '@/domain/editor';

import { ItemColorSheet } from './item/ItemColorSheet';
import { ItemInspector } from './item/ItemInspector';
import { ItemSizeSheet } from './item/ItemSizeSheet';
import { OpeningDistanceSheet } from './opening/OpeningDistanceSheet';
import { OpeningSheet } from './opening/OpeningSheet';
import { OpeningSizeSheet } from './opening/OpeningSizeSheet';
import { HelpSheet } from './plan/HelpSheet';
import { MenuSheet } from './plan/MenuSheet';
import { OutlineSheet, RoomOutlineSheet } from './plan/OutlineSheets';
import { PaintColorSheet } from './plan/PaintColorSheet';
import { SelectionStackSheet } from './plan/SelectionStackSheet';
import { SummarySheet } from './plan/SummarySheet';
import { FloorColorSheet } from './room/FloorColorSheet';
import { RoomKindSheet } from './room/RoomKindSheet';
import { RoomNameSheet } from './room/RoomNameSheet';
import { RoomPlacementSheet } from './room/RoomPlacementSheet';
import { RoomShapeSheet } from './room/RoomShapeSheet';
import { RoomSheet } from './room/RoomSheet';
import { NewSolidBlockSheet, SolidBlockSizeSheet } from './room/SolidBlockSheets';
import { AllWallsHeightSheet, AllWallsThicknessSheet } from './wall/AllWallsSheets';
import { CornerAngleSheet } from './wall/CornerAngleSheet';
import { CornerSheet } from './wall/CornerSheet';
import { NextWallSheet } from './wall/NextWallSheet';
import { WallAdditionSheet } from './wall/WallAdditionSheet';
import { WallColorSheet } from './wall/WallColorSheet';
import { WallHeightSheet } from './wall/WallHeightSheet';
import { WallKindSheet } from './wall/WallKindSheet';
import { WallLengthSheet } from './wall/WallLengthSheet';
import { WallRescaleSheet } from './wall/WallRescaleSheet';
import { WallSheet } from './wall/WallSheet';
import { WallSplitSheet } from './wall/WallSplitSheet';
import { WallThicknessSheet } from './wall/WallThicknessSheet';

export function SheetContent({ sheet }: { sheet: EditorSheet }): ReactElement {
  switch (sheet.type) {
    case 'wall':
      return <WallSheet sheet={sheet} />;
    case 'wallLength':
      return <WallLengthSheet sheet={sheet} />;
    case 'wallRescale':
      return <WallRescaleSheet sheet={sheet} />;
    case 'wallThickness':
      return <WallThicknessSheet sheet={sheet} />;
    case 'wallHeight':
      return <WallHeightSheet sheet={sheet} />;
    case 'wallKind':
      return <WallKindSheet sheet={sheet} />;
    case 'wallSplit':
      return <WallSplitSheet sheet={sheet} />;
    case 'wallAddition':
      return <WallAdditionSheet sheet={sheet} />;
    case 'wallColor':
      return <WallColorSheet sheet={sheet} />;
    case 'nextWall':
      return <NextWallSheet sheet={sheet} />;
    case 'corner':
      return <CornerSheet sheet={sheet} />;
    case 'cornerAngle':
      return <CornerAngleSheet sheet={sheet} />;
    case 'opening':
      return <OpeningSheet sheet={sheet} />;
    case 'openingSize':
      return <OpeningSizeSheet sheet={sheet} />;
    case 'openingDistance':
      return <OpeningDistanceSheet sheet={sheet} />;
    case 'item':
      return <ItemInspector sheet={sheet} />;
    case 'itemSize':
      return <ItemSizeSheet sheet={sheet} />;
    case 'itemColor':
      return <ItemColorSheet sheet={sheet} />;
    case 'room':
      return <RoomSheet sheet={sheet} />;
    case 'roomName':
      return <RoomNameSheet sheet={sheet} />;
    case 'roomKind':
      return <RoomKindSheet sheet={sheet} />;
    case 'floorColor':
      return <FloorColorSheet sheet={sheet} />;
    case 'roomShape':
      return <RoomShapeSheet sheet={sheet} />;
    case 'roomPlacement':
      return <RoomPlacementSheet sheet={sheet} />;
    case 'solidBlock':
      return <NewSolidBlockSheet sheet={sheet} />;
    case 'solidBlockSize':
      return <SolidBlockSizeSheet sheet={sheet} />;
    case 'selectionStack':
      return <SelectionStackSheet sheet={sheet} />;
    case 'roomOutline':
      return <RoomOutlineSheet sheet={sheet} />;
    case 'outline':
      return <OutlineSheet />;
    case 'menu':
      return <MenuSheet />;
    case 'summary':
      return <SummarySheet />;
    case 'help':
      return <HelpSheet />;
    case 'paintColor':
      return <PaintColorSheet />;
    case 'allWallsThickness':
      return <AllWallsThicknessSheet />;
    case 'allWallsHeight':
      return <AllWallsHeightSheet />;
  }
}
