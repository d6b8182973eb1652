// Android's layout rules in CSS, for as much of them as the widgets use.
import { FONT } from '@mistleaf/mobile/src/theme/tokens';
import type { CSSProperties } from 'react';

import type { WidgetNode } from '../standIns/widgetTree';

type Props = WidgetNode['props'];

/** How a parent places its children: as a LinearLayout in either direction, or a FrameLayout. */
export type Flow = 'HORIZONTAL' | 'VERTICAL' | 'STACKED';

const NO_SIDES = { top: 0, right: 0, bottom: 0, left: 0 };

function sides({ top, right, bottom, left } = NO_SIDES): string {
  return `${top}px ${right}px ${bottom}px ${left}px`;
}

/** Android writes a colour's alpha first. */
function cssColor(color: string | undefined): string | undefined {
  return color?.length === 9 ? `#${color.slice(3)}${color.slice(1, 3)}` : color;
}

/** A number is kept even if it overflows. Wrapped content stops at the parent's size. */
function extent(size: Props['width'], margins: number): { size: string | number; most?: string } {
  const room = `calc(100% - ${margins}px)`;
  if (typeof size === 'number') return { size };
  return size === 'match_parent' ? { size: room } : { size: 'max-content', most: room };
}

/** Nothing shrinks. Weights share what is left over, and `match_parent` takes all that is left. */
function flexOf({ weight, width, height }: Props, flow: Flow): string {
  const length = flow === 'HORIZONTAL' ? width : height;
  return length === 'match_parent' ? '1 0 0px' : `${Math.trunc(weight ?? 0)} 0 auto`;
}

export function boxStyle(props: Props, flow: Flow): CSSProperties {
  const { margin = NO_SIDES } = props;
  const width = extent(props.width, margin.left + margin.right);
  const height = extent(props.height, margin.top + margin.bottom);
  return {
    position: flow === 'STACKED' ? 'absolute' : 'relative',
    flex: flexOf(props, flow),
    boxSizing: 'border-box',
    width: width.size,
    minWidth: 0,
    maxWidth: width.most,
    height: height.size,
    minHeight: 0,
    maxHeight: height.most,
    margin: sides(margin),
    padding: sides(props.padding),
    borderStyle: 'solid',
    borderWidth: sides(props.borderWidth),
    borderColor: cssColor(props.borderColor?.top),
    borderRadius: props.borderRadius?.topLeft,
    backgroundColor: cssColor(props.backgroundColor),
    // Every view crops what is in it at its padding.
    overflow: 'clip',
    overflowClipMargin: 'content-box',
  };
}

/** By the three bits that a gravity has for each axis. */
const ALIGNMENTS: Record<number, string> = { 1: 'center', 5: 'flex-end' };

export function linearLayoutStyle({ orientation, gravity = 0 }: Props): CSSProperties {
  const across = ALIGNMENTS[gravity & 7] ?? 'flex-start';
  const down = ALIGNMENTS[(gravity >> 4) & 7] ?? 'flex-start';
  return orientation === 'HORIZONTAL'
    ? { display: 'flex', flexDirection: 'row', justifyContent: across, alignItems: down }
    : { display: 'flex', flexDirection: 'column', justifyContent: down, alignItems: across };
}

/** In ems, from the font files: a line, and how far the tallest glyphs reach beyond it. */
const INTER = { line: 1.21, above: 0.14, below: 0.09 };
const SERIF = { line: 1.001, above: 0.874, below: 0.979 };

/** A TextView pads its text out to the font's tallest glyphs, and centres it both ways or neither. */
export function textStyle({
  fontFamily,
  fontSize,
  color,
  textAlign,
  maxLines,
}: Props): CSSProperties {
  const { line, above, below } = fontFamily === FONT.serif ? SERIF : INTER;
  const ending: CSSProperties =
    maxLines === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : {
          display: '-webkit-box',
          WebkitBoxOrient: 'vertical',
          WebkitLineClamp: maxLines,
          overflowWrap: 'anywhere',
        };
  return {
    ...ending,
    fontFamily,
    fontSize,
    textAlign,
    color: cssColor(color),
    lineHeight: line,
    minHeight: `${line}em`,
    padding: `${above}em 0 ${below}em`,
    alignSelf: textAlign === 'center' ? 'safe center' : 'start',
    overflow: 'hidden',
  };
}
