import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement, Structure } from '@/book/types';
import { PlaceLink } from '../page/PlaceLink';
import { useBookColors } from '../page/surface';
import { DiagramOverview } from './DiagramOverview';
import { DiagramRow } from './DiagramRow';
import { RowLocator } from './RowHeading';
import { SpineEnd } from './spine';

function ModelLinks({ paragraph }: { paragraph: number }) {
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
}

interface StructureDiagramProps {
  structure: Structure;
  arrangement: Arrangement;
  /** The model essay is on the same page, so rows can lead to it. */
  besideModel?: boolean;
  /** Nothing stands above it, so no rule sets it off. */
  alone?: boolean;
}

export const StructureDiagram = memo(function StructureDiagram({
  structure,
  arrangement,
  besideModel,
  alone,
}: StructureDiagramProps) {
  const borderColor = useBookColors().faint;
  const isMain = arrangement === structure.arrangements[0];
  return (
    <View
      testID="structure-diagram"
      style={[styles.diagram, !alone && { borderTopWidth: 1, borderColor }]}
    >
      <DiagramOverview
        arrangement={arrangement}
        breaksWhen={isMain ? structure.breaksWhen : undefined}
      />
      <View>
        {arrangement.rows.map((row) => (
          <DiagramRow
            key={row.paragraphIndex}
            arrangement={arrangement}
            row={row}
            locator={<RowLocator arrangement={arrangement} row={row} />}
            links={isMain && besideModel && <ModelLinks paragraph={row.paragraphIndex} />}
          />
        ))}
        <SpineEnd job={arrangement.rows.at(-1)!.job} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  diagram: { gap: 32, paddingVertical: 20 },
});
