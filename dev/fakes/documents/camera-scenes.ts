// What the fake camera sees, as SVG.

const STREET = `
  <rect width="400" height="300" fill="#B9CDE0"/>
  <rect y="30" width="150" height="170" fill="#B5705A"/><rect x="150" y="10" width="130" height="190" fill="#E3DCCB"/>
  <rect x="280" y="45" width="120" height="155" fill="#8E9AA6"/>
  <path d="M18 62H140M18 104H140M168 42H270M168 84H270M298 78H390M298 118H390" stroke="#33465C" stroke-width="24" stroke-dasharray="20 16"/>
  <rect x="160" y="118" width="110" height="14" fill="#1F5F4A"/><rect x="164" y="138" width="66" height="52" fill="#6F93AD"/>
  <rect x="238" y="138" width="26" height="62" fill="#3B3128"/>
  <path d="M196 162l-22-16m22 16l20-20m-20 20l26 12m-26-12l-6 24m6-24l-26 8" stroke="#F4F8FB" stroke-width="0.8"/>
  <rect y="200" width="400" height="24" fill="#B7B7B2"/><rect y="224" width="400" height="76" fill="#55595E"/>
  <path d="M0 272H400" stroke="#E8E8E3" stroke-width="3" stroke-dasharray="34 26"/>
  <path d="M20 246v-18l18-4 16-16h44l18 16 22 6v16z" fill="#274C77"/><path d="M46 224l11-12h38l13 12z" fill="#C4D8E8"/>
  <circle cx="46" cy="247" r="10" fill="#1B1D20"/><circle cx="114" cy="247" r="10" fill="#1B1D20"/>
  <path d="M178 220l6-13 6 13z" fill="#F5C518"/>`;

const VIEW_BOXES = ['0 0 400 300', '150 112 128 96', '0 165 160 120'];

/** Returns an overview, then two details, in turn. */
export function drawCameraScene(shotIndex: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="1500" viewBox="${VIEW_BOXES[shotIndex % VIEW_BOXES.length]}">${STREET}</svg>`;
}
