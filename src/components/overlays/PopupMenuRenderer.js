import { Component, createRef } from 'react';
import { renderers } from 'react-native-popup-menu';

import { OverlayFrameContext } from './overlayContexts';

/**
 * The library's renderer, positioned relative to the OverlayProvider. The library assumes that its
 * provider is at the origin of `measure`, but a modal's provider is below the navigation bar.
 *
 * A class, because the library calls `close` only on class components.
 */
export class PopupMenuRenderer extends Component {
  static contextType = OverlayFrameContext;

  menuRef = createRef();

  close() {
    return this.menuRef.current.close();
  }

  render() {
    const layouts = { ...this.props.layouts, windowLayout: this.context };
    return <renderers.ContextMenu {...this.props} ref={this.menuRef} layouts={layouts} />;
  }
}
