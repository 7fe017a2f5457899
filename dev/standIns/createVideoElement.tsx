import type { ComponentType } from 'react';

interface VideoElement {
  video: HTMLVideoElement;
  Picture: ComponentType;
  remove(): void;
}

/**
 * A <video> that outlasts its screens, as a phone's player does. The one in
 * expo-video's web view takes the film with it when it unmounts.
 */
export function createVideoElement(): VideoElement {
  // Between screens it waits in the document, since leaving it would pause.
  const shelf = document.body.appendChild(document.createElement('div'));
  shelf.hidden = true;

  const video = shelf.appendChild(document.createElement('video'));
  video.playsInline = true;
  Object.assign(video.style, {
    position: 'absolute',
    inset: '0',
    width: '100%',
    height: '100%',
    objectFit: 'contain',
    pointerEvents: 'none',
  });

  function borrow(frame: HTMLDivElement): () => void {
    frame.append(video);
    return () => {
      if (frame.contains(video)) shelf.append(video);
    };
  }

  return {
    video,
    Picture: () => <div ref={borrow} style={{ display: 'contents' }} />,
    remove() {
      video.remove();
      shelf.remove();
    },
  };
}
