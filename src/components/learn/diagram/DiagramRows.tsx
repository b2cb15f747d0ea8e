import { memo } from 'react';
import { places } from '@/book/places';
import type { Arrangement, StructureRow } from '@/book/types';
import { PlaceLink } from '../page/PlaceLink';
import { useSurface } from '../page/surface';
import { DiagramRow } from './DiagramRow';
import { RowLocator } from './RowHeading';
import { useFrameLate } from './useFrameLate';

/** After a switch these change at once, since they fill most first screens, and the rest next. */
const FIRST_ROWS = 2;

const ModelLinks = memo(function ModelLinks({ paragraph }: { paragraph: number }) {
  return (
    <>
      <PlaceLink
        name="toModel"
        testID="row-to-model"
        place={places.model(paragraph)}
        paragraph={paragraph}
      />
      <PlaceLink
        name="toRepair"
        testID="row-to-repair"
        place={places.repair(paragraph)}
        paragraph={paragraph}
      />
    </>
  );
});

interface DiagramRowsProps {
  arrangement: Arrangement;
  /** There is no model essay to link to. */
  alone?: boolean;
}

const LinkedRow = memo(function LinkedRow({
  arrangement,
  row,
  alone,
}: DiagramRowsProps & { row: StructureRow }) {
  const { stickyDrawing } = useSurface();
  const drawingInView = stickyDrawing || row.paragraphIndex === 1;
  return (
    <DiagramRow
      arrangement={arrangement}
      row={row}
      locator={!drawingInView && <RowLocator arrangement={arrangement} row={row} />}
      links={!alone && <ModelLinks paragraph={row.paragraphIndex} />}
    />
  );
});

export function DiagramRows({ arrangement, alone }: DiagramRowsProps) {
  const late = useFrameLate(arrangement);
  const rowsOf = (source: Arrangement) =>
    source.rows.map((row) => (
      <LinkedRow key={row.paragraphIndex} arrangement={source} row={row} alone={alone} />
    ));
  return [...rowsOf(arrangement).slice(0, FIRST_ROWS), ...rowsOf(late).slice(FIRST_ROWS)];
}
