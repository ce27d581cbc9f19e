import { bilingual } from '../bilingual';

export const calculation = bilingual(
  {
    title: 'How values are calculated',
    yourValues: 'Your values',
    score:
      'On each axis, a hike scores what its route requires. Turning back counts ×{{retreat}}. Snow makes technique ×{{snow}}, and an overnight trip makes stamina ×{{overnight}}. A score stops at {{cap}}. How a hike felt changes no score.',
    axis: 'Your value is the average of your best {{top}} scores, plus 1 point for each further hike, up to +{{bonus}}. Among your first {{top}} hikes, an easier one therefore lowers it.',
    level:
      'Your level starts at {{first}} and rises by one for every {{step}} points in the average of the three values, up to {{top}}. Your whole history is always worked out with the current formula.',
    example: 'An example',
    exampleFirst: 'One summit of {{name}}:',
    exampleSecond: 'Then {{name}} in snow, which scores {{scores}}. The two are averaged:',
    fit: 'Fit',
    fitRule: 'Your weakest axis against the route decides.',
    requirements: 'What a route requires',
    requirement: {
      stamina:
        'The route constant of Japan’s grading tables (Masayoshi Yamamoto): {{perHour}} × hours + {{perKm}} × km + {{perAscentKm}} × km of ascent + {{perDescentKm}} × km of descent.',
      technique:
        '{{perGrade}} for each grade above A, plus 1 for every {{steepMetresPerPoint}} m of height in the steepest kilometre (at most {{mostForSteepness}}).',
      altitude:
        '1 for every {{metresPerPoint}} m that the highest point stands above {{baseM}} m (at most {{most}}).',
    },
    rounding:
      'Each is rounded to the nearest {{step}}. A route’s level is the level that one summit of it gives.',
    routeExample:
      '{{name}} has a route constant of {{constant}}, grade {{grade}} with {{steepest}} in its steepest kilometre, and a top at {{top}}. It requires {{needs}}.',
    grades: 'Grades',
    sources: 'Data sources',
    source: {
      published:
        'Published figures ({{figures}} routes) and grades ({{grades}} routes): the mountain grading tables of Nagano, Yamanashi, Gunma (2016 edition), Tochigi and Shizuoka, as copied in March 2022.',
      heights:
        'Summit heights: Geospatial Information Authority of Japan (GSI), January 2026; minor peaks from anineco’s GSI-VectorTile-MountainDB, and Mt. Hokyo from OpenStreetMap. Heights along the way: GSI’s 10 m elevation model.',
      trails:
        'Lines and measured distances: trails © OpenStreetMap contributors, December 2022. The route data is offered under the ODbL 1.0.',
    },
    limits: 'Their limits',
    limit: {
      measured:
        'The other routes are measured on map data. Where both kinds of figure exist, they typically differ by 4%, and at worst by 15% in distance and 25% in ascent.',
      times:
        'Times for measured routes allow 12 minutes a kilometre, an hour for 400 m up and an hour for 700 m down. Tried against published times, that gave 0.79 to 1.22 times as long.',
      grades:
        'The other {{count}} grades were labelled by an AI model. They are estimated, not official.',
      open: 'Whether a trail is open today has not been checked.',
    },
  },
  {
    title: '数値の計算方法',
    yourValues: 'あなたの経験値',
    score:
      '山行のスコアは、各軸ともそのルートの必要値が基準です。撤退は×{{retreat}}、積雪ありは技術が×{{snow}}、宿泊は体力が×{{overnight}}になり、上限は{{cap}}です。体感はスコアに影響しません。',
    axis: '経験値は上位{{top}}件のスコアの平均に、それ以外の山行1件につき1ポイント（最大+{{bonus}}）を足したものです。そのため最初の{{top}}件までは、やさしい山行を足すと値が下がります。',
    level:
      'レベルは{{first}}から始まり、3つの値の平均が{{step}}ポイント増えるごとに1上がります（最高{{top}}）。履歴はいつも現在の計算式で計算し直されます。',
    example: '計算例',
    exampleFirst: '{{name}}に1回登頂すると：',
    exampleSecond: '次に積雪の{{name}}（スコア {{scores}}）に登頂すると、2件の平均になります：',
    fit: '判定',
    fitRule: 'ルートに対して最も余裕のない軸で決まります。',
    requirements: 'ルートの必要値',
    requirement: {
      stamina:
        '山のグレーディングで使われるルート定数（山本正嘉）：{{perHour}}×時間 + {{perKm}}×距離km + {{perAscentKm}}×登りkm + {{perDescentKm}}×下りkm。',
      technique:
        '難易度がAから1段上がるごとに{{perGrade}}。さらに最も急な1 kmの標高差{{steepMetresPerPoint}} mごとに1（最大{{mostForSteepness}}）。',
      altitude: '最高点が標高{{baseM}} mを{{metresPerPoint}} m上回るごとに1（最大{{most}}）。',
    },
    rounding:
      'どれも{{step}}刻みに丸めます。ルートレベルは、そのルートに1回登頂したときのレベルです。',
    routeExample:
      '{{name}}はルート定数{{constant}}、難易度{{grade}}、最も急な1 kmの標高差{{steepest}}、最高点{{top}}なので、必要値は {{needs}} です。',
    grades: '難易度',
    sources: 'データの出典',
    source: {
      published:
        '公表値（{{figures}}ルート）と難易度（{{grades}}ルート）：長野県、山梨県、群馬県（2016年版）、栃木県、静岡県の「山のグレーディング」（2022年3月時点の写し）。',
      heights:
        '山頂の標高：国土地理院「日本の主な山岳標高」（2026年1月）。小さなピークはanineco氏のGSI-VectorTile-MountainDB、宝篋山はOpenStreetMap。途中の標高：国土地理院の10 m標高モデル。',
      trails:
        'ルートの線と計測距離：© OpenStreetMap contributors（2022年12月）。ルートデータはODbL 1.0で提供します。',
    },
    limits: 'データの限界',
    limit: {
      measured:
        'そのほかのルートは地図データからの計測値です。公表値と比べた差は中央値で4%、最大で距離15%、累積標高25%でした。',
      times:
        '計測ルートのコースタイムは、1 kmあたり12分、登り400 mで1時間、下り700 mで1時間として求めています。公表値と比べると0.79〜1.22倍でした。',
      grades: '残り{{count}}ルートの難易度はAIモデルによる推定で、公式のものではありません。',
      open: '登山道が現在通行できるかどうかは確認していません。',
    },
  },
);
