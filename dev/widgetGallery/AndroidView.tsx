import type { CSSProperties, HTMLAttributes, ReactElement } from 'react';

import type { WidgetNode } from '../standIns/widgetTree';
import { boxStyle, linearLayoutStyle, textStyle, type Flow } from './androidStyles';

interface Props {
  node: WidgetNode;
  flow: Flow;
  onPress: (node: WidgetNode) => void;
}

const LIST: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden auto',
  scrollbarWidth: 'none',
};

function tapProps({ node, onPress }: Omit<Props, 'flow'>): HTMLAttributes<HTMLElement> {
  if (!node.props.clickAction) return {};
  return {
    role: 'button',
    'aria-label': node.props.accessibilityLabel,
    onClick(event) {
      event.stopPropagation();
      onPress(node);
    },
  };
}

/** Draws a widget's tree in a browser, as the library's Java half would on a phone. */
export function AndroidView({ node, flow, onPress }: Props): ReactElement {
  const { props } = node;
  const box = boxStyle(props, flow);

  function group(childFlow: Flow, style?: CSSProperties): ReactElement {
    return (
      <div {...tapProps({ node, onPress })} style={{ ...box, ...style }}>
        {node.children.map((child, at) => (
          <AndroidView key={at} node={child} flow={childFlow} onPress={onPress} />
        ))}
      </div>
    );
  }

  switch (node.type) {
    case 'LinearLayoutWidget':
      return group(props.orientation ?? 'VERTICAL', linearLayoutStyle(props));
    case 'FrameLayoutWidget':
      return group('STACKED');
    case 'ListWidget':
      return group('VERTICAL', LIST);
    case 'TextWidget':
      return (
        <div style={{ ...box, display: 'grid' }}>
          <div style={textStyle(props)}>{props.text}</div>
        </div>
      );
    case 'ImageWidget':
      return <img alt="" src={props.image?.uri?.uri} style={box} />;
    case 'SvgWidget':
      return (
        <img
          alt=""
          src={`data:image/svg+xml,${encodeURIComponent(props.svgString ?? '')}`}
          style={{ ...box, objectFit: 'contain' }}
        />
      );
    default:
      throw new Error(`The gallery cannot draw a ${node.type}.`);
  }
}
