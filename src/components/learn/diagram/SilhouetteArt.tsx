import { memo } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { DRAWING_WIDTH, LABEL_SIZE, NUMBER_RADIUS, REPEAT_ARROW } from '@/book/drawingMeasures';
import type { Arrangement, Join, Piece, StructureRow } from '@/book/types';
import { PictureBoundary } from '../page/PictureBoundary';
import { useBookColors } from '../page/surface';

function Joins({ joins, faded }: { joins: Join[]; faded: boolean }) {
  const colors = useBookColors();
  return joins.map(({ path, color, fill, width, dashed }, index) => (
    <Path
      key={index}
      d={path}
      stroke={colors[faded && color !== 'paper' ? 'faint' : color]}
      fill={fill ? colors[faded && fill !== 'paper' ? 'faint' : fill] : 'none'}
      strokeWidth={width}
      strokeDasharray={dashed ? [width * 1.5, width * 2.5] : undefined}
    />
  ));
}

function Lettering({ piece, row, solid }: { piece: Piece; row: StructureRow; solid: boolean }) {
  const colors = useBookColors();
  const [mark, ground] = solid ? [colors.paper, colors[row.job]] : [colors[row.job], colors.paper];
  const words = solid && !piece.leader ? colors.paper : colors.ink;
  return (
    <>
      {piece.leader && <Path d={piece.leader} stroke={colors[row.job]} strokeWidth={1} />}
      <G transform={`translate(${piece.number.x} ${piece.number.y})`}>
        <Circle r={NUMBER_RADIUS} fill={mark} stroke={piece.leader ? colors[row.job] : 'none'} />
        {row.repeats && <Path d={REPEAT_ARROW} fill="none" stroke={mark} strokeWidth={1.4} />}
        <Text y={4.4} fill={ground} fontFamily="Inter_600SemiBold" fontSize={12}>
          {row.paragraphIndex}
        </Text>
      </G>
      {piece.label.map(({ text, x, y }) => (
        <Text key={text} x={x} y={y} fill={words}>
          {text}
        </Text>
      ))}
    </>
  );
}

interface SilhouetteArtProps {
  arrangement: Arrangement;
  /** Without lettering it is a thumbnail, in solid colour. */
  lettered?: boolean;
  /** The paragraph to pick out from the rest. */
  lit?: number;
  /** Its pieces stand up from the page, as buttons do. */
  raised?: boolean;
}

function Shape({
  arrangement: { rows, silhouette },
  lettered = false,
  lit,
  raised,
}: SilhouetteArtProps) {
  const colors = useBookColors();
  const locator = !lettered && lit !== undefined;
  const joins = (inFront: boolean) => (
    <Joins faded={locator} joins={silhouette.joins.filter((join) => !!join.inFront === inFront)} />
  );
  const isSolid = (row: StructureRow) => (lit ? row.paragraphIndex === lit : !lettered);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${silhouette.height}`}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {joins(false)}
        {raised && (
          <G transform="translate(0 2)" strokeWidth={1.5}>
            {rows.map(({ job }, index) => (
              <Path
                key={index}
                d={silhouette.pieces[index]!.path}
                fill={colors[job]}
                stroke={colors[job]}
              />
            ))}
          </G>
        )}
        {rows.map((row, index) => (
          <Path
            key={index}
            testID={raised ? `silhouette-piece-${row.paragraphIndex}` : undefined}
            d={silhouette.pieces[index]!.path}
            fill={colors[isSolid(row) ? row.job : locator ? 'faint' : (`${row.job}-tint` as const)]}
            stroke={lettered ? colors[row.job] : colors.paper}
            strokeWidth={lettered ? 1.5 : 3}
          />
        ))}
        {joins(true)}
        {lettered && (
          <G textAnchor="middle" fontFamily="Inter_400Regular" fontSize={LABEL_SIZE}>
            {rows.map((row, index) => (
              <Lettering
                key={index}
                piece={silhouette.pieces[index]!}
                row={row}
                solid={isSolid(row)}
              />
            ))}
            {silhouette.notes.map(({ text, x, y, color }, index) => (
              <Text
                key={index}
                x={x}
                y={y}
                fill={colors[color]}
                fontFamily={text.length > 1 ? 'Literata_400Regular_Italic' : 'Inter_600SemiBold'}
              >
                {text}
              </Text>
            ))}
          </G>
        )}
      </G>
    </Svg>
  );
}

/** An arrangement's whole shape, as large as fits in its parent. */
export const SilhouetteArt = memo(function SilhouetteArt(art: SilhouetteArtProps) {
  return (
    <PictureBoundary description={art.arrangement.rows.map(({ role }) => role).join(' · ')}>
      <Shape {...art} />
    </PictureBoundary>
  );
});
