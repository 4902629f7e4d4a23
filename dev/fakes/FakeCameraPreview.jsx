import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';

import { fonts } from '../../src/styles/tokens';

export const IMAGE_SIZE = { width: 720, height: 1280 };
export const STRIP_LINES = [
  { text: 'Paracetamol Tablets IP', height: 30, centerX: 296, centerY: 530 },
  { text: 'PARACIP 500', height: 48, centerX: 304, centerY: 643 },
  { text: 'Nilgiri Remedies', height: 28, centerX: 260, centerY: 758 },
];

const TILT_DEGREES = -3;
const BLISTER_CENTERS = [414, 866].flatMap(y =>
  [132, 246, 360, 474, 588].map(x => ({ x, y })),
);

/** Draws what the fake camera sees: a counter, with or without a strip on it. */
export default function FakeCameraPreview({ hasStrip, isTorchOn }) {
  const { width, height } = IMAGE_SIZE;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect {...IMAGE_SIZE} fill={isTorchOn ? '#596064' : '#303538'} />
      {hasStrip && (
        <>
          <G transform={`rotate(${TILT_DEGREES} ${width / 2} ${height / 2})`}>
            <Rect
              x={44}
              y={340}
              width={632}
              height={600}
              rx={32}
              fill="#B4BAC1"
            />
            <Rect
              x={56}
              y={352}
              width={608}
              height={576}
              rx={24}
              fill="#C7CCD2"
            />
            {BLISTER_CENTERS.map(({ x, y }) => (
              <G key={`${x},${y}`}>
                <Circle cx={x + 3} cy={y + 5} r={38} fill="#A6ADB5" />
                <Circle cx={x} cy={y} r={38} fill="#E1E4E8" />
              </G>
            ))}
          </G>
          {STRIP_LINES.map(line => (
            <Text
              key={line.text}
              x={line.centerX}
              y={line.centerY + line.height / 3}
              transform={`rotate(${TILT_DEGREES} ${line.centerX} ${line.centerY})`}
              textAnchor="middle"
              fontFamily={fonts.bold}
              fontSize={line.height}
              fill="#2B2B2B"
            >
              {line.text}
            </Text>
          ))}
        </>
      )}
    </Svg>
  );
}
