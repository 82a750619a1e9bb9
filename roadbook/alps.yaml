id: alps
name: The Alps
order: 2
roads:
  - id: stelvio-pass
    name: Stelvio Pass
    region: South Tyrol and Lombardy, Italy
    lengthKm: 46
    tags: [hairpins, highAltitude, steep]
    freeInPack: true
    cyclistBusy: true
    description: >-
      Forty-eight numbered hairpins climb from Prato to the highest road pass in
      Italy, the last of them stacked up a bare wall opposite the glaciers of
      the Ortler. The Bormio side is more open, with a second flight of bends
      and a run of narrow tunnels in the Braulio gorge. The bends are so tight
      that oncoming cars and buses swing across your lane to get round, so look
      up before each one. Go early to miss the queues.
    season: >-
      Usually open from late May to the end of October, with occasional days for
      bicycles only.
    landmarks:
      - { name: Prato allo Stelvio, lat: 46.617, lng: 10.5913, elevationM: 910, distanceKm: 0, checkedAgainst: osm }
      - { name: Ponte di Stelvio, lat: 46.5935, lng: 10.5512, elevationM: 1120, distanceKm: 4.3, checkedAgainst: osm }
      - { name: Gomagoi, lat: 46.5757, lng: 10.5403, elevationM: 1270, distanceKm: 6.5, checkedAgainst: osm }
      - { name: Trafoi, lat: 46.5506, lng: 10.5101, elevationM: 1540, distanceKm: 10.5, checkedAgainst: osm }
      - { name: Weisser Knott, lat: 46.5369, lng: 10.4997, elevationM: 1880, distanceKm: 14.7, checkedAgainst: osm }
      - { name: Franzenshöhe, lat: 46.5332, lng: 10.483, elevationM: 2188, distanceKm: 18, checkedAgainst: osm }
      - { name: Stelvio Pass, lat: 46.5286, lng: 10.4532, elevationM: 2758, distanceKm: 24.7, checkedAgainst: osm }
      - { name: Umbrail junction, lat: 46.5397, lng: 10.4333, elevationM: 2488, distanceKm: 27.8, checkedAgainst: osm }
      - { name: Braulio plateau, lat: 46.5348, lng: 10.4119, elevationM: 2340, distanceKm: 30.5, checkedAgainst: osm }
      - { name: Braulio hairpins, lat: 46.5168, lng: 10.4068, elevationM: 2085, distanceKm: 34, checkedAgainst: osm }
      - { name: Braulio gorge, lat: 46.5101, lng: 10.3761, elevationM: 1750, distanceKm: 38, checkedAgainst: osm }
      - { name: Bagni Vecchi, lat: 46.4916, lng: 10.3628, elevationM: 1455, distanceKm: 42.2, checkedAgainst: osm }
      - { name: Bormio, lat: 46.468, lng: 10.3718, elevationM: 1215, distanceKm: 45.9, checkedAgainst: osm }

  - id: grossglockner-high-alpine-road
    name: Grossglockner High Alpine Road
    region: Salzburg and Carinthia, Austria
    lengthKm: 48
    tags: [hairpins, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Built in the 1930s for the pleasure of driving it, this road crosses the
      Hohe Tauern on wide, evenly curved hairpins with an immaculate surface.
      Allow time for the two spurs, the cobbled one up the Edelweissspitze and
      the one that ends facing Austria’s highest mountain. Both descents are
      long and unrelenting, so use a low gear, and be ready for snow at the
      Hochtor even in summer.
    season: >-
      Usually open from early May to the end of October, and closed overnight.
    tolls: >-
      A day ticket is sold at the Ferleiten and Heiligenblut toll stations.
    landmarks:
      - { name: Bruck an der Grossglocknerstrasse, lat: 47.2849, lng: 12.8231, elevationM: 757, distanceKm: 0, checkedAgainst: geonames }
      - { name: Fusch, lat: 47.2256, lng: 12.8264, elevationM: 812, distanceKm: 7.3, checkedAgainst: osm }
      - { name: Ferleiten, lat: 47.1678, lng: 12.8142, elevationM: 1151, distanceKm: 14.3, checkedAgainst: osm }
      - { name: Piffkar, lat: 47.1435, lng: 12.8155, elevationM: 1630, distanceKm: 19.2, checkedAgainst: osm }
      - { name: Hochmais, lat: 47.1282, lng: 12.8075, elevationM: 1860, distanceKm: 21.7, checkedAgainst: osm }
      - { name: Haus Alpine Naturschau, lat: 47.1218, lng: 12.8202, elevationM: 2255, distanceKm: 25.6, checkedAgainst: osm }
      - { name: Fuscher Törl, lat: 47.1163, lng: 12.8238, elevationM: 2428, distanceKm: 27.6, checkedAgainst: osm }
      - { name: Fuscher Lacke, lat: 47.111, lng: 12.8326, elevationM: 2262, distanceKm: 29.6, checkedAgainst: osm }
      - { name: Mittertörl, lat: 47.0995, lng: 12.8356, elevationM: 2328, distanceKm: 31, checkedAgainst: osm }
      - { name: Hochtor, lat: 47.0814, lng: 12.8426, elevationM: 2504, distanceKm: 33.6, checkedAgainst: osm }
      - { name: Wallackhaus, lat: 47.0711, lng: 12.8386, elevationM: 2304, distanceKm: 36, checkedAgainst: none }
      - { name: Heiligenblut toll station, lat: 47.0443, lng: 12.852, elevationM: 1690, distanceKm: 43.6, checkedAgainst: osm }
      - { name: Heiligenblut, lat: 47.0398, lng: 12.8432, elevationM: 1300, distanceKm: 47.8, checkedAgainst: osm }

  - id: furka-pass
    name: Furka Pass
    region: Uri and Valais, Switzerland
    lengthKm: 34
    tags: [hairpins, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The road of the Goldfinger car chase climbs from the Urseren valley along
      a bare mountainside, then drops past the shuttered Hotel Belvédère and the
      Rhône Glacier to Gletsch. The eastern ramp is narrow, with little more
      than stone posts at its edge, while the western hairpins are broad and
      smooth. Post buses need the whole road on the tight bends and sound a
      three-note horn to say so.
    season: >-
      Usually open from early June to mid-October; a car train runs under the
      pass all year.
    landmarks:
      - { name: Hospental, lat: 46.6176, lng: 8.5665, elevationM: 1495, distanceKm: 0, checkedAgainst: osm }
      - { name: Zumdorf, lat: 46.611, lng: 8.5377, elevationM: 1497, distanceKm: 2.4, checkedAgainst: osm }
      - { name: Realp, lat: 46.5985, lng: 8.502, elevationM: 1545, distanceKm: 5.5, checkedAgainst: osm }
      - { name: Tiefenbach, lat: 46.5928, lng: 8.4614, elevationM: 2106, distanceKm: 12.5, checkedAgainst: osm }
      - { name: Furka Pass, lat: 46.5728, lng: 8.4153, elevationM: 2429, distanceKm: 17.6, checkedAgainst: osm }
      - { name: Hotel Belvédère, lat: 46.5767, lng: 8.3886, elevationM: 2272, distanceKm: 20.4, checkedAgainst: osm }
      - { name: Muttbach, lat: 46.5727, lng: 8.3937, elevationM: 2115, distanceKm: 22.2, checkedAgainst: osm }
      - { name: Gletsch, lat: 46.5621, lng: 8.3613, elevationM: 1759, distanceKm: 28, checkedAgainst: osm }
      - { name: Oberwald, lat: 46.5343, lng: 8.3476, elevationM: 1377, distanceKm: 34.2, checkedAgainst: osm }

  - id: susten-pass
    name: Susten Pass
    region: Bern and Uri, Switzerland
    lengthKm: 45
    tags: [sweepers, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The Susten was laid out for cars rather than carriages, and it shows in
      the steady gradient and generous, well-linked curves. The western side
      threads rock arches and short tunnels beneath the Stein Glacier, and the
      eastern side is one long traverse down the Meien valley. Meltwater runs
      across the road inside the unlit tunnels, and fine weekends bring
      motorcycles by the thousand.
    season: >-
      Usually open from mid-June to October.
    landmarks:
      - { name: Innertkirchen, lat: 46.706, lng: 8.2296, elevationM: 630, distanceKm: 0, checkedAgainst: osm }
      - { name: Wyler, lat: 46.7109, lng: 8.2479, elevationM: 785, distanceKm: 2.1, checkedAgainst: osm }
      - { name: Nessental, lat: 46.7206, lng: 8.2967, elevationM: 930, distanceKm: 6.3, checkedAgainst: osm }
      - { name: Gadmen, lat: 46.7376, lng: 8.3517, elevationM: 1205, distanceKm: 12, checkedAgainst: osm }
      - { name: Steingletscher, lat: 46.7314, lng: 8.4269, elevationM: 1865, distanceKm: 22.6, checkedAgainst: osm }
      - { name: Susten Pass, lat: 46.7292, lng: 8.4467, elevationM: 2224, distanceKm: 27.5, checkedAgainst: osm }
      - { name: Sustenbrüggli, lat: 46.7474, lng: 8.466, elevationM: 1907, distanceKm: 32.1, checkedAgainst: osm }
      - { name: Färnigen, lat: 46.7359, lng: 8.5236, elevationM: 1500, distanceKm: 37.2, checkedAgainst: osm }
      - { name: Meien, lat: 46.7232, lng: 8.5579, elevationM: 1275, distanceKm: 40.3, checkedAgainst: osm }
      - { name: Wassen, lat: 46.7058, lng: 8.5992, elevationM: 916, distanceKm: 45.4, checkedAgainst: osm }

  - id: tremola
    name: Tremola
    region: Ticino, Switzerland
    lengthKm: 13
    tags: [hairpins, steep, highAltitude]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The old south ramp of the Gotthard Pass is still paved with granite setts,
      and its two dozen walled hairpins are folded into the head of one narrow
      valley. Through traffic takes the tunnel or the modern pass road, which
      leaves this one to be driven slowly and looked at. The setts are very
      slippery when wet, and the signs above Airolo make it easy to join the new
      road by mistake.
    season: >-
      Usually open from June to October, a little later than the main pass road.
    landmarks:
      - { name: Airolo, lat: 46.529, lng: 8.6079, elevationM: 1175, distanceKm: 0, checkedAgainst: osm }
      - { name: Forte Airolo, lat: 46.5292, lng: 8.5915, elevationM: 1295, distanceKm: 2.1, checkedAgainst: osm }
      - { name: Motto Bartola, lat: 46.5333, lng: 8.5894, elevationM: 1527, distanceKm: 5, checkedAgainst: osm }
      - { name: Ponte di Mezzo, lat: 46.54, lng: 8.5798, elevationM: 1695, distanceKm: 7.5, checkedAgainst: osm }
      - { name: Val Tremola, lat: 46.5441, lng: 8.5703, elevationM: 1810, distanceKm: 9, checkedAgainst: osm }
      - { name: Tremola hairpins, lat: 46.5478, lng: 8.5681, elevationM: 1955, distanceKm: 11, checkedAgainst: osm }
      - { name: Gotthard Hospice, lat: 46.5556, lng: 8.5675, elevationM: 2091, distanceKm: 12.9, checkedAgainst: osm }

  - id: sella-ronda
    name: Sella Ronda
    region: Dolomites, Italy
    lengthKm: 51
    tags: [hairpins, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Four passes, the Campolongo, Pordoi, Sella and Gardena, make one unbroken
      circuit of the Sella massif, with pale limestone towers overhead all the
      way round. There is hardly a straight on it: the climb from Arabba alone
      has thirty-three hairpins. Buses, walkers and parked cars crowd the
      summits by mid-morning, so drive it early or in the evening light.
    season: >-
      Open all year when the snow allows, apart from a few cycling days. The
      Sella and Gardena may restrict private vehicles in summer, so check before
      you go.
    landmarks:
      - { name: Corvara, lat: 46.5497, lng: 11.8745, elevationM: 1535, distanceKm: 0, checkedAgainst: osm }
      - { name: Passo Campolongo, lat: 46.5139, lng: 11.8724, elevationM: 1875, distanceKm: 5.7, checkedAgainst: osm }
      - { name: Varda, lat: 46.5007, lng: 11.8855, elevationM: 1670, distanceKm: 8.6, checkedAgainst: osm }
      - { name: Arabba, lat: 46.4972, lng: 11.874, elevationM: 1602, distanceKm: 9.7, checkedAgainst: osm }
      - { name: Pont de Vauz, lat: 46.4882, lng: 11.8447, elevationM: 1855, distanceKm: 13, checkedAgainst: osm }
      - { name: Passo Pordoi, lat: 46.4875, lng: 11.8122, elevationM: 2239, distanceKm: 18.8, checkedAgainst: osm }
      - { name: Pecol, lat: 46.4816, lng: 11.7885, elevationM: 1930, distanceKm: 23.4, checkedAgainst: osm }
      - { name: Canazei junction, lat: 46.4959, lng: 11.7874, elevationM: 1805, distanceKm: 25.2, checkedAgainst: osm }
      - { name: Passo Sella, lat: 46.5081, lng: 11.7673, elevationM: 2240, distanceKm: 30.8, checkedAgainst: osm }
      - { name: Plan de Gralba, lat: 46.5323, lng: 11.7793, elevationM: 1870, distanceKm: 36.1, checkedAgainst: osm }
      - { name: Passo Gardena, lat: 46.5498, lng: 11.8084, elevationM: 2121, distanceKm: 41.8, checkedAgainst: osm }
      - { name: Colfosco, lat: 46.5531, lng: 11.8548, elevationM: 1625, distanceKm: 49, checkedAgainst: osm }
      - { name: Corvara, lat: 46.5497, lng: 11.8745, elevationM: 1535, distanceKm: 51.2, checkedAgainst: osm }

  - id: col-du-galibier
    name: Col du Galibier
    region: Savoie and Hautes-Alpes, France
    lengthKm: 44
    tags: [hairpins, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The Tour de France’s favourite Alpine crossing comes in two parts, first
      the wooded bends of the Télégraphe and then, beyond Valloire, a long climb
      into scree and old snow. Take the last few hairpins over the top rather
      than the tunnel, for the view of the Meije and its glaciers. The descent
      to the Lautaret is narrow and has almost no barriers.
    season: >-
      Usually open from the end of May to October.
    landmarks:
      - { name: Saint-Michel-de-Maurienne, lat: 45.2157, lng: 6.4749, elevationM: 715, distanceKm: 0, checkedAgainst: osm }
      - { name: Col du Télégraphe, lat: 45.2027, lng: 6.4448, elevationM: 1566, distanceKm: 12, checkedAgainst: osm }
      - { name: Valloire, lat: 45.1643, lng: 6.4301, elevationM: 1415, distanceKm: 16.9, checkedAgainst: osm }
      - { name: Les Verneys, lat: 45.1452, lng: 6.4199, elevationM: 1560, distanceKm: 19.4, checkedAgainst: osm }
      - { name: Bonnenuit, lat: 45.1202, lng: 6.4179, elevationM: 1680, distanceKm: 22.4, checkedAgainst: osm }
      - { name: Plan Lachat, lat: 45.0885, lng: 6.4355, elevationM: 1960, distanceKm: 26.5, checkedAgainst: osm }
      - { name: Les Granges, lat: 45.0802, lng: 6.4228, elevationM: 2310, distanceKm: 30.5, checkedAgainst: osm }
      - { name: Col du Galibier, lat: 45.0641, lng: 6.4079, elevationM: 2642, distanceKm: 34.9, checkedAgainst: osm }
      - { name: Desgrange monument, lat: 45.0618, lng: 6.4067, elevationM: 2550, distanceKm: 36, checkedAgainst: osm }
      - { name: Col du Lautaret, lat: 45.0355, lng: 6.4052, elevationM: 2058, distanceKm: 43.5, checkedAgainst: osm }

  - id: col-de-l-iseran
    name: Col de l’Iseran
    region: Savoie, France
    lengthKm: 30
    tags: [highAltitude, hairpins, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The highest paved pass in the Alps leaves the ski lifts of Val-d’Isère for
      a long, even traverse with the whole Tarentaise at your back. The south
      side is wilder, falling past waterfalls and summer pastures to the stone
      roofs of Bonneval-sur-Arc. The edges are unguarded, marmots dash across
      the road, and meltwater can freeze overnight in any month.
    season: >-
      Usually open from mid-June to October.
    landmarks:
      - { name: Val-d’Isère, lat: 45.449, lng: 6.979, elevationM: 1830, distanceKm: 0, checkedAgainst: geonames }
      - { name: Le Fornet, lat: 45.4504, lng: 7.0109, elevationM: 1950, distanceKm: 2.6, checkedAgainst: osm }
      - { name: Pont Saint-Charles, lat: 45.4547, lng: 7.0367, elevationM: 2055, distanceKm: 4.9, checkedAgainst: osm }
      - { name: Belvédère de la Tarentaise, lat: 45.4378, lng: 7.0107, elevationM: 2525, distanceKm: 12.8, checkedAgainst: osm }
      - { name: Col de l’Iseran, lat: 45.4169, lng: 7.0313, elevationM: 2764, distanceKm: 16.2, checkedAgainst: osm }
      - { name: Pont de la Neige, lat: 45.405, lng: 7.0298, elevationM: 2520, distanceKm: 19, checkedAgainst: osm }
      - { name: La Lenta, lat: 45.3845, lng: 7.0428, elevationM: 2135, distanceKm: 24.4, checkedAgainst: osm }
      - { name: Bonneval-sur-Arc, lat: 45.3704, lng: 7.0464, elevationM: 1790, distanceKm: 29.7, checkedAgainst: osm }

  - id: cime-de-la-bonette
    name: Cime de la Bonette
    region: Mercantour, France
    lengthKm: 49
    tags: [highAltitude, flowing, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      A short loop added round the peak above the pass makes this the highest
      through road in France. It climbs from Jausiers at an easy rhythm, past a
      tarn and abandoned barracks, into a landscape of grey shale, then unwinds
      down to the Tinée valley. There is no fuel on the way, flocks are driven
      along the road in summer, and the summit loop is steep and unfenced.
    season: >-
      Usually open from June to October; the summit loop is the last part to be
      cleared of snow.
    landmarks:
      - { name: Jausiers, lat: 44.4206, lng: 6.7366, elevationM: 1218, distanceKm: 0, checkedAgainst: osm }
      - { name: Lans, lat: 44.4045, lng: 6.7604, elevationM: 1470, distanceKm: 4.5, checkedAgainst: osm }
      - { name: Halte 2000, lat: 44.3682, lng: 6.7868, elevationM: 1990, distanceKm: 11.3, checkedAgainst: osm }
      - { name: Lac des Eissaupres, lat: 44.3427, lng: 6.7823, elevationM: 2340, distanceKm: 15.8, checkedAgainst: osm }
      - { name: Casernes de Restefond, lat: 44.3439, lng: 6.7972, elevationM: 2555, distanceKm: 19, checkedAgainst: osm }
      - { name: Faux col de Restefond, lat: 44.3371, lng: 6.8013, elevationM: 2656, distanceKm: 20.4, checkedAgainst: osm }
      - { name: Cime de la Bonette, lat: 44.3207, lng: 6.8078, elevationM: 2802, distanceKm: 23.3, checkedAgainst: osm }
      - { name: Col de Raspaillon, lat: 44.3404, lng: 6.8324, elevationM: 2513, distanceKm: 27.2, checkedAgainst: osm }
      - { name: Camp des Fourches, lat: 44.3337, lng: 6.8649, elevationM: 2270, distanceKm: 31, checkedAgainst: osm }
      - { name: Bousiéyas, lat: 44.3216, lng: 6.8614, elevationM: 1880, distanceKm: 36.2, checkedAgainst: osm }
      - { name: Le Pra, lat: 44.3231, lng: 6.8851, elevationM: 1670, distanceKm: 39.1, checkedAgainst: osm }
      - { name: Pont Haut, lat: 44.2835, lng: 6.902, elevationM: 1325, distanceKm: 44.9, checkedAgainst: osm }
      - { name: Saint-Étienne-de-Tinée, lat: 44.2559, lng: 6.9259, elevationM: 1147, distanceKm: 49, checkedAgainst: osm }

  - id: col-de-turini
    name: Col de Turini
    region: Alpes-Maritimes, France
    lengthKm: 39
    tags: [hairpins, gorge, forest]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The signature stage of the Monte Carlo Rally climbs from Sospel through
      the Piaon gorge on hairpins built up in stone, and reaches its summit deep
      in fir forest. The descent to La Bollène-Vésubie gives no rest either,
      with one corner leading straight into the next. Low parapets, blind rock
      faces and fallen stones leave no room to cut a bend.
    season: >-
      Open all year, with snow near the top in winter and rally closures in
      January.
    landmarks:
      - { name: Sospel, lat: 43.878, lng: 7.4431, elevationM: 355, distanceKm: 0, checkedAgainst: osm }
      - { name: Gorges du Piaon, lat: 43.9078, lng: 7.4082, elevationM: 570, distanceKm: 5.5, checkedAgainst: osm }
      - { name: Notre-Dame de la Menour, lat: 43.9226, lng: 7.4092, elevationM: 760, distanceKm: 9.3, checkedAgainst: osm }
      - { name: Moulinet, lat: 43.9414, lng: 7.4139, elevationM: 800, distanceKm: 12.2, checkedAgainst: osm }
      - { name: Col de Turini, lat: 43.9773, lng: 7.3917, elevationM: 1604, distanceKm: 24.1, checkedAgainst: osm }
      - { name: La Bollène-Vésubie, lat: 43.9894, lng: 7.3309, elevationM: 670, distanceKm: 36.2, checkedAgainst: osm }
      - { name: Vésubie valley, lat: 43.9892, lng: 7.3208, elevationM: 505, distanceKm: 39.4, checkedAgainst: osm }
