import { type VideoPlayer, VideoView as ExpoVideoView } from 'expo-video';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

/** A view bound to one player: on Android, swapping it drops the lock screen. */
export function createVideoView(native: VideoPlayer): ComponentType {
  return function VideoView() {
    return (
      <View style={styles.frame}>
        <ExpoVideoView
          player={native}
          style={styles.video}
          contentFit="contain"
          nativeControls={false}
          // iOS would put a Live Text button on a paused frame.
          allowsVideoFrameAnalysis={false}
          // Android's default surface ignores rounded corners and overlaps.
          surfaceType="textureView"
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
