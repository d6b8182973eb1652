import type { ReactElement } from 'react';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import type { CommonInternalProps } from 'react-native-android-widget/src/widgets/utils/common-internal.props';

/** One Android view, as the library describes it to its Java half. */
export interface WidgetNode {
  type: string;
  props: CommonInternalProps & {
    orientation?: 'HORIZONTAL' | 'VERTICAL';
    gravity?: number;
    overflow?: 'hidden';
    text?: string;
    color?: string;
    fontFamily?: string;
    fontSize?: number;
    textAlign?: 'left' | 'center' | 'right';
    maxLines?: number;
    svgString?: string;
    /** In a browser, a bundled image is an object that holds its address. */
    image?: { uri?: { uri: string } };
  };
  children: WidgetNode[];
}

/** Runs the library's own builder, so it throws on whatever a phone would. */
export function treeOf(widget: ReactElement): WidgetNode {
  return buildWidgetTree(widget) as WidgetNode;
}

/** The node and all that are inside it, outermost first. */
export function nodesIn(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(nodesIn)];
}

export function textsIn(node: WidgetNode): string[] {
  return nodesIn(node).flatMap(({ props }) => props.text ?? []);
}
