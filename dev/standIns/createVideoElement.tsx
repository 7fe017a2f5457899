import type { ComponentType } from 'react';

interface VideoElement {
  video: HTMLVideoElement;
  VideoView: ComponentType;
  remove(): void;
}

/**
 * A <video> that outlasts its screens, as a phone's player does. The one in
 * expo-video's web view takes the film with it when it unmounts.
 */
export function createVideoElement(): VideoElement {
  // Between screens it waits in the document, since leaving it would pause.
  const container = document.body.appendChild(document.createElement('div'));
  container.hidden = true;

  const video = container.appendChild(document.createElement('video'));
  video.playsInline = true;
  Object.assign(video.style, {
    position: 'absolute',
    inset: '0',
    width: '100%',
    height: '100%',
    objectFit: 'contain',
    pointerEvents: 'none',
  });

  function attach(frame: HTMLDivElement): () => void {
    frame.append(video);
    return () => {
      if (frame.contains(video)) container.append(video);
    };
  }

  return {
    video,
    VideoView: () => <div ref={attach} style={{ display: 'contents' }} />,
    remove() {
      video.remove();
      container.remove();
    },
  };
}
