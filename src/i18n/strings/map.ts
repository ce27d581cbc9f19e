import { bilingual } from '../bilingual';

export const map = bilingual(
  {
    title: 'Route map',
    view: { map: 'Map', sketch: 'Sketch' },
    unavailable: 'Map unavailable offline',
    summary: 'Sketch of the route, north at the top: {{points}}.',
    start: 'Start',
    summit: 'Summit',
    north: 'N',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    move: { west: 'Move west', north: 'Move north', south: 'Move south', east: 'Move east' },
    notForNavigation: 'A sketch of the route. Don’t use it to find your way.',
    approximate: 'This line is approximate: it only joins the key points with straight segments.',
    credit: 'Trail data © OpenStreetMap contributors',
  },
  {
    title: 'ルート図',
    view: { map: '地図', sketch: '概念図' },
    unavailable: 'オフラインでは地図を表示できません',
    summary: 'ルートの概念図（上が北）：{{points}}。',
    start: '登山口',
    summit: '山頂',
    north: '北',
    zoomIn: '拡大',
    zoomOut: '縮小',
    move: { west: '西へ移動', north: '北へ移動', south: '南へ移動', east: '東へ移動' },
    notForNavigation: 'おおまかな図です。現地でのナビゲーションには使用しないでください。',
    approximate: 'この線は主な地点を直線で結んだだけの概略です。',
    credit: '登山道データ © OpenStreetMap contributors',
  },
);
