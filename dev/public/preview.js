// A desktop window shows this same page inside a frame. Any other runs the app.
const DESKTOP_WIDTH = 1200;
const isFramed = window === top && innerWidth >= DESKTOP_WIDTH;

const template = document.getElementById(isFramed ? 'frame' : 'app');
document.body.append(template.content.cloneNode(true));
if (isFramed) document.querySelector('iframe').src = location.href;
