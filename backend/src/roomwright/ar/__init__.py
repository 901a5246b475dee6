"""Hands a product to the phone's own AR viewer: Quick Look on iOS, Scene Viewer on Android."""
