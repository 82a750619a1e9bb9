id: europe
name: Europe
order: 3
roads:
  - id: transfagarasan
    name: Transfăgărășan
    region: Făgăraș Mountains, Romania
    lengthKm: 90
    tags: [hairpins, highAltitude, lakes]
    freeInPack: true
    cyclistBusy: true
    description: >-
      Built by the army in the early 1970s, the DN7C climbs out of the
      Transylvanian forest into a glacial valley, where its loops lie spread out
      below Bâlea Lake. A long, dark tunnel leads to the south side and a
      rougher, endlessly winding run beside Lake Vidraru. Brown bears beg at the
      roadside there and have attacked people who came close. Never feed one or
      stop beside it, least of all on a motorcycle.
    season: >-
      The section from Bâlea Waterfall to Piscu Negru is usually open from June
      or July to late October, and may be closed overnight.
    landmarks:
      - { name: Cârțișoara, lat: 45.7272, lng: 24.5744, elevationM: 492, distanceKm: 0, checkedAgainst: published }
      - { name: Valea Bâlii, lat: 45.6676, lng: 24.5773, elevationM: 655, distanceKm: 7, checkedAgainst: published }
      - { name: Bâlea Waterfall, lat: 45.637, lng: 24.6067, elevationM: 1234, distanceKm: 17, checkedAgainst: published }
      - { name: Bâlea hairpins, lat: 45.6114, lng: 24.6151, elevationM: 1740, distanceKm: 25.5, checkedAgainst: published }
      - { name: Bâlea Lake, lat: 45.6032, lng: 24.6142, elevationM: 2042, distanceKm: 30, checkedAgainst: published }
      - { name: Bâlea Tunnel south portal, lat: 45.5952, lng: 24.6189, elevationM: 2025, distanceKm: 31.1, checkedAgainst: osm }
      - { name: Capra Waterfall, lat: 45.5848, lng: 24.6409, elevationM: 1690, distanceKm: 35.5, checkedAgainst: osm }
      - { name: Piscu Negru, lat: 45.5576, lng: 24.6025, elevationM: 1200, distanceKm: 42.9, checkedAgainst: osm }
      - { name: Head of Lake Vidraru, lat: 45.4627, lng: 24.6034, elevationM: 860, distanceKm: 56, checkedAgainst: osm }
      - { name: Vidraru Dam, lat: 45.3662, lng: 24.6292, elevationM: 835, distanceKm: 86, checkedAgainst: osm }
      - { name: Poenari Castle, lat: 45.3527, lng: 24.6391, elevationM: 650, distanceKm: 90.3, checkedAgainst: osm }

  - id: trollstigen
    name: Trollstigen
    region: Møre og Romsdal, Norway
    lengthKm: 55
    tags: [hairpins, steep, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The Troll’s Ladder scales the end wall of Isterdalen in eleven hairpins,
      crossing the spray of the Stigfossen waterfall on a stone bridge. Beyond
      the viewing platforms it runs over a rocky plateau and descends gently to
      the strawberry fields of Valldal. The climb is a single lane in places, so
      wait at the passing bays for coaches, and do not linger under the cliffs
      after heavy rain.
    season: >-
      Usually open from late May to October, but rockfall has closed it for long
      periods, so check before you go.
    landmarks:
      - { name: Åndalsnes, lat: 62.564, lng: 7.6875, elevationM: 10, distanceKm: 0, checkedAgainst: geonames }
      - { name: Sogge bru, lat: 62.5296, lng: 7.7309, elevationM: 5, distanceKm: 5.5, checkedAgainst: osm }
      - { name: Isterdalen, lat: 62.49, lng: 7.6722, elevationM: 40, distanceKm: 11.5, checkedAgainst: osm }
      - { name: Foot of Trollstigen, lat: 62.4596, lng: 7.6768, elevationM: 330, distanceKm: 15.5, checkedAgainst: osm }
      - { name: Stigfossen Bridge, lat: 62.4593, lng: 7.6709, elevationM: 525, distanceKm: 17.7, checkedAgainst: osm }
      - { name: Trollstigen viewpoint, lat: 62.455, lng: 7.6663, elevationM: 700, distanceKm: 19.8, checkedAgainst: osm }
      - { name: Alnesreset, lat: 62.4315, lng: 7.657, elevationM: 850, distanceKm: 22.9, checkedAgainst: none }
      - { name: Gudbrandsjuvet, lat: 62.3306, lng: 7.4691, elevationM: 230, distanceKm: 40.3, checkedAgainst: osm }
      - { name: Valldal, lat: 62.298, lng: 7.2626, elevationM: 5, distanceKm: 55, checkedAgainst: osm }

  - id: atlantic-road
    name: Atlantic Road
    region: Møre og Romsdal, Norway
    lengthKm: 36
    tags: [coastal, sweepers, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Eight bridges hop from skerry to skerry across the open sea, and the
      twisting arch of Storseisundet seems to end in mid-air as you approach it.
      From Vevang a quieter road follows the Hustadvika shore to the fishing
      village of Bud. Drivers slow without warning for photographs, and in a
      westerly gale the gusts are violent and waves break over the causeways.
    season: >-
      Open all year, except in the worst storms.
    landmarks:
      - { name: Kårvåg, lat: 63.0153, lng: 7.4516, elevationM: 15, distanceKm: 0, checkedAgainst: osm }
      - { name: Utheim, lat: 63.0112, lng: 7.4376, elevationM: 15, distanceKm: 0.9, checkedAgainst: osm }
      - { name: Eldhusøya, lat: 63.0195, lng: 7.366, elevationM: 5, distanceKm: 5.2, checkedAgainst: none }
      - { name: Storseisundet Bridge, lat: 63.0167, lng: 7.3544, elevationM: 25, distanceKm: 6, checkedAgainst: none }
      - { name: Vevang, lat: 63.006, lng: 7.2937, elevationM: 10, distanceKm: 9.5, checkedAgainst: osm }
      - { name: Farstad, lat: 62.974, lng: 7.1617, elevationM: 20, distanceKm: 19, checkedAgainst: osm }
      - { name: Vikan, lat: 62.9458, lng: 7.0177, elevationM: 15, distanceKm: 28.8, checkedAgainst: geonames }
      - { name: Bud, lat: 62.9071, lng: 6.9141, elevationM: 5, distanceKm: 36, checkedAgainst: geonames }

  - id: amalfi-coast-road
    name: Amalfi Coast Road
    region: Campania, Italy
    lengthKm: 50
    tags: [coastal, flowing, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The SS163 is cut into the cliffs between lemon terraces and the sea,
      linking Positano, Amalfi and a string of smaller towns with hardly a
      straight between them. It is a road for looking rather than hurrying, and
      the sea is on your side when you head east. Buses take the whole width on
      blind corners, scooters pass on both sides, and the quiet part begins
      after Maiori.
    season: >-
      On busy days from Easter to October, visitors’ cars are limited by odd or
      even number plate from 10:00 to 18:00; motorcycles are exempt. Motorhomes
      and caravans are banned by day all year.
    landmarks:
      - { name: Meta, lat: 40.6411, lng: 14.4186, elevationM: 111, distanceKm: 0, checkedAgainst: osm }
      - { name: Colli di San Pietro, lat: 40.6175, lng: 14.4277, elevationM: 305, distanceKm: 4.8, checkedAgainst: osm }
      - { name: Positano, lat: 40.6301, lng: 14.4774, elevationM: 245, distanceKm: 12.6, checkedAgainst: osm }
      - { name: Praiano, lat: 40.6081, lng: 14.5296, elevationM: 110, distanceKm: 20.6, checkedAgainst: osm }
      - { name: Fiordo di Furore, lat: 40.6141, lng: 14.5544, elevationM: 30, distanceKm: 23.7, checkedAgainst: geonames }
      - { name: Conca dei Marini, lat: 40.614, lng: 14.5736, elevationM: 50, distanceKm: 26, checkedAgainst: osm }
      - { name: Amalfi, lat: 40.6334, lng: 14.6027, elevationM: 6, distanceKm: 30.5, checkedAgainst: geonames }
      - { name: Minori, lat: 40.6495, lng: 14.6273, elevationM: 5, distanceKm: 34, checkedAgainst: osm }
      - { name: Maiori, lat: 40.6477, lng: 14.6421, elevationM: 5, distanceKm: 35.7, checkedAgainst: osm }
      - { name: Capo d’Orso, lat: 40.6341, lng: 14.6876, elevationM: 150, distanceKm: 41, checkedAgainst: osm }
      - { name: Cetara, lat: 40.6478, lng: 14.7005, elevationM: 25, distanceKm: 45, checkedAgainst: geonames }
      - { name: Vietri sul Mare, lat: 40.6722, lng: 14.7251, elevationM: 80, distanceKm: 50, checkedAgainst: osm }

  - id: black-forest-high-road
    name: Black Forest High Road
    region: Baden-Württemberg, Germany
    lengthKm: 55
    tags: [sweepers, forest, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The Schwarzwaldhochstrasse twists up from Baden-Baden and then follows the
      ridge in broad, smooth sweeps, with gaps in the firs looking across the
      Rhine to the Vosges. It is one of Germany’s oldest tourist roads and a
      weekend fixture for motorcyclists. Speed limits change often and are
      checked, and day trippers cross without looking at the Mummelsee.
    season: >-
      Open all year, with fog and snow on the ridge in winter.
    landmarks:
      - { name: Baden-Baden, lat: 48.7443, lng: 8.2596, elevationM: 185, distanceKm: 0, checkedAgainst: osm }
      - { name: Geroldsau, lat: 48.7259, lng: 8.2466, elevationM: 225, distanceKm: 2.6, checkedAgainst: published }
      - { name: Bühlerhöhe, lat: 48.677, lng: 8.234, elevationM: 760, distanceKm: 11.8, checkedAgainst: published }
      - { name: Sand, lat: 48.658, lng: 8.239, elevationM: 826, distanceKm: 14.3, checkedAgainst: osm }
      - { name: Hundseck, lat: 48.6453, lng: 8.2306, elevationM: 884, distanceKm: 15.9, checkedAgainst: osm }
      - { name: Unterstmatt, lat: 48.6292, lng: 8.2065, elevationM: 928, distanceKm: 19.6, checkedAgainst: osm }
      - { name: Mummelsee, lat: 48.5957, lng: 8.2008, elevationM: 1030, distanceKm: 24.8, checkedAgainst: osm }
      - { name: Seibelseckle, lat: 48.5956, lng: 8.2173, elevationM: 958, distanceKm: 26.2, checkedAgainst: osm }
      - { name: Ruhestein, lat: 48.5615, lng: 8.2211, elevationM: 915, distanceKm: 30.8, checkedAgainst: osm }
      - { name: Schliffkopf, lat: 48.5355, lng: 8.2157, elevationM: 1025, distanceKm: 34, checkedAgainst: none }
      - { name: Zuflucht, lat: 48.4952, lng: 8.2554, elevationM: 940, distanceKm: 40.3, checkedAgainst: osm }
      - { name: Alexanderschanze, lat: 48.48, lng: 8.2761, elevationM: 970, distanceKm: 42.7, checkedAgainst: osm }
      - { name: Kniebis, lat: 48.4733, lng: 8.2974, elevationM: 935, distanceKm: 44.5, checkedAgainst: osm }
      - { name: Freudenstadt, lat: 48.4638, lng: 8.4113, elevationM: 730, distanceKm: 54.8, checkedAgainst: osm }

  - id: n222-douro-valley
    name: N222 Douro Valley
    region: Douro, Portugal
    lengthKm: 25
    tags: [flowing, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Between Régua and Pinhão the N222 runs level along the south bank of the
      Douro, under terraces of port vines. Its fame rests on rhythm: short
      straights and open bends alternate so evenly that you seldom need the
      brakes. Tractors and grape lorries pull out of the estates at harvest
      time, and visitors stop in odd places for the view.
    season: >-
      Open all year, and busiest during the September harvest.
    landmarks:
      - { name: Peso da Régua, lat: 41.159, lng: -7.783, elevationM: 65, distanceKm: 0, checkedAgainst: geonames }
      - { name: Régua Dam, lat: 41.1447, lng: -7.7408, elevationM: 80, distanceKm: 4.4, checkedAgainst: published }
      - { name: Folgosa, lat: 41.153, lng: -7.6794, elevationM: 80, distanceKm: 10.2, checkedAgainst: published }
      - { name: Foz do Tedo, lat: 41.1576, lng: -7.6423, elevationM: 80, distanceKm: 13.7, checkedAgainst: published }
      - { name: Foz do Távora, lat: 41.1569, lng: -7.5846, elevationM: 85, distanceKm: 18.7, checkedAgainst: published }
      - { name: Bateiras, lat: 41.1747, lng: -7.5514, elevationM: 90, distanceKm: 22.5, checkedAgainst: published }
      - { name: Pinhão, lat: 41.1899, lng: -7.545, elevationM: 85, distanceKm: 24.9, checkedAgainst: geonames }

  - id: hermida-gorge-and-san-glorio
    name: Hermida Gorge and San Glorio Pass
    region: Picos de Europa, Spain
    lengthKm: 82
    tags: [gorge, sweepers, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The N-621 squeezes beside the river Deva through the limestone of the
      Hermida gorge, emerges at Potes and then climbs in long curves to the
      meadows of San Glorio. A second, darker gorge leads down to the reservoir
      and jagged skyline of Riaño. Rock overhangs the road in the Hermida, where
      coaches cross the centre line and stones fall after rain. Cattle roam on
      the pass.
    season: >-
      Open all year, though snow can close the pass between December and March.
    landmarks:
      - { name: Panes, lat: 43.3262, lng: -4.5844, elevationM: 30, distanceKm: 0, checkedAgainst: osm }
      - { name: La Hermida, lat: 43.254, lng: -4.6132, elevationM: 110, distanceKm: 12, checkedAgainst: osm }
      - { name: Lebeña, lat: 43.2145, lng: -4.592, elevationM: 190, distanceKm: 18.8, checkedAgainst: published }
      - { name: Tama, lat: 43.1777, lng: -4.6006, elevationM: 255, distanceKm: 24, checkedAgainst: geonames }
      - { name: Potes, lat: 43.1551, lng: -4.6204, elevationM: 295, distanceKm: 27.2, checkedAgainst: osm }
      - { name: La Vega, lat: 43.0983, lng: -4.6481, elevationM: 470, distanceKm: 35.8, checkedAgainst: osm }
      - { name: Puerto de San Glorio, lat: 43.0669, lng: -4.7659, elevationM: 1609, distanceKm: 54, checkedAgainst: osm }
      - { name: Llánaves de la Reina, lat: 43.0543, lng: -4.8003, elevationM: 1420, distanceKm: 58.3, checkedAgainst: published }
      - { name: Portilla de la Reina, lat: 43.0388, lng: -4.8519, elevationM: 1230, distanceKm: 63.6, checkedAgainst: osm }
      - { name: Barniedo de la Reina, lat: 42.9942, lng: -4.8927, elevationM: 1155, distanceKm: 70.4, checkedAgainst: osm }
      - { name: Boca de Huérgano, lat: 42.9738, lng: -4.9252, elevationM: 1112, distanceKm: 74.2, checkedAgainst: osm }
      - { name: Riaño, lat: 42.9777, lng: -5.0029, elevationM: 1126, distanceKm: 81.5, checkedAgainst: osm }

  - id: col-du-tourmalet
    name: Col du Tourmalet
    region: Hautes-Pyrénées, France
    lengthKm: 35
    tags: [hairpins, highAltitude, steep]
    freeInPack: false
    cyclistBusy: true
    description: >-
      No pass has featured in the Tour de France more often, and riders’ names
      are painted across the road all the way up. From Luz it follows the valley
      through Barèges, then swings over open pasture to a narrow notch below the
      Pic du Midi. Sheep, cattle and even llamas lie on the warm tarmac, and the
      avalanche galleries below La Mongie are dark and often wet.
    season: >-
      The top is usually open from late May to the beginning of November.
    landmarks:
      - { name: Luz-Saint-Sauveur, lat: 42.8737, lng: -0.0032, elevationM: 712, distanceKm: 0, checkedAgainst: published }
      - { name: Viella, lat: 42.8783, lng: 0.0168, elevationM: 825, distanceKm: 1.9, checkedAgainst: published }
      - { name: Barèges, lat: 42.8963, lng: 0.0637, elevationM: 1235, distanceKm: 7.3, checkedAgainst: published }
      - { name: Tournaboup, lat: 42.9032, lng: 0.0974, elevationM: 1460, distanceKm: 10.2, checkedAgainst: published }
      - { name: Super-Barèges, lat: 42.9039, lng: 0.1248, elevationM: 1740, distanceKm: 14, checkedAgainst: published }
      - { name: Col du Tourmalet, lat: 42.9085, lng: 0.1455, elevationM: 2115, distanceKm: 18.3, checkedAgainst: published }
      - { name: La Mongie, lat: 42.9111, lng: 0.1783, elevationM: 1755, distanceKm: 22.4, checkedAgainst: published }
      - { name: Artigues, lat: 42.9326, lng: 0.2048, elevationM: 1205, distanceKm: 28.5, checkedAgainst: published }
      - { name: Gripp, lat: 42.9471, lng: 0.2233, elevationM: 1020, distanceKm: 30.8, checkedAgainst: published }
      - { name: Sainte-Marie-de-Campan, lat: 42.9844, lng: 0.2276, elevationM: 855, distanceKm: 35.3, checkedAgainst: published }

  - id: mont-ventoux
    name: Mont Ventoux
    region: Provence, France
    lengthKm: 42
    tags: [steep, forest, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The Giant of Provence stands alone above the vineyards, and the old
      hill-climb course from Bédoin attacks it through dense oak and cedar. At
      Chalet Reynard the trees stop and the road crosses a slope of bare white
      limestone to the summit mast. The wind at the Col des Tempêtes can push a
      motorcycle across the road, and cyclists descend to Malaucène faster than
      most cars.
    season: >-
      The summit is usually open from mid-May to mid-November.
    landmarks:
      - { name: Bédoin, lat: 44.1253, lng: 5.1804, elevationM: 312, distanceKm: 0, checkedAgainst: osm }
      - { name: Sainte-Colombe, lat: 44.1204, lng: 5.2255, elevationM: 470, distanceKm: 4, checkedAgainst: osm }
      - { name: Saint-Estève, lat: 44.1139, lng: 5.2401, elevationM: 545, distanceKm: 5.7, checkedAgainst: osm }
      - { name: Chalet Reynard, lat: 44.1516, lng: 5.3185, elevationM: 1420, distanceKm: 15.1, checkedAgainst: osm }
      - { name: Tom Simpson memorial, lat: 44.1698, lng: 5.2859, elevationM: 1770, distanceKm: 20, checkedAgainst: osm }
      - { name: Col des Tempêtes, lat: 44.1742, lng: 5.2829, elevationM: 1829, distanceKm: 20.6, checkedAgainst: osm }
      - { name: Mont Ventoux, lat: 44.174, lng: 5.2795, elevationM: 1897, distanceKm: 21.4, checkedAgainst: osm }
      - { name: Mont Serein, lat: 44.1811, lng: 5.2577, elevationM: 1430, distanceKm: 27.2, checkedAgainst: osm }
      - { name: Source du Groseau, lat: 44.1658, lng: 5.1474, elevationM: 415, distanceKm: 40.6, checkedAgainst: osm }
      - { name: Malaucène, lat: 44.1732, lng: 5.1341, elevationM: 332, distanceKm: 42.2, checkedAgainst: osm }

  - id: corniche-sublime
    name: 'Verdon Gorge: Corniche Sublime'
    region: Provence, France
    lengthKm: 37
    tags: [gorge, flowing, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The D71 clings to the south rim of the Verdon canyon, with the turquoise
      river far below and vultures circling at eye level. It passes through
      windowed tunnels at Le Fayet and crosses the Artuby on a single high arch
      before easing out over the plateau to Comps. The stretch above Aiguines is
      narrow with only a low wall at its edge, so stop at the lay-bys to look.
    season: >-
      Open all year, and slow with motorhomes in July and August.
    landmarks:
      - { name: Aiguines, lat: 43.772, lng: 6.2436, elevationM: 805, distanceKm: 0, checkedAgainst: osm }
      - { name: Col d’Illoire, lat: 43.7755, lng: 6.2602, elevationM: 967, distanceKm: 2.3, checkedAgainst: osm }
      - { name: Cirque de Vaumale, lat: 43.7639, lng: 6.2687, elevationM: 1190, distanceKm: 5.1, checkedAgainst: osm }
      - { name: Falaise des Cavaliers, lat: 43.7417, lng: 6.3405, elevationM: 775, distanceKm: 13.5, checkedAgainst: osm }
      - { name: Tunnels du Fayet, lat: 43.7393, lng: 6.3729, elevationM: 865, distanceKm: 19, checkedAgainst: osm }
      - { name: Pont de l’Artuby, lat: 43.7311, lng: 6.3868, elevationM: 715, distanceKm: 21.2, checkedAgainst: osm }
      - { name: Balcons de la Mescla, lat: 43.7416, lng: 6.3819, elevationM: 800, distanceKm: 23.8, checkedAgainst: osm }
      - { name: Saint-Maymes, lat: 43.7522, lng: 6.4109, elevationM: 990, distanceKm: 27, checkedAgainst: osm }
      - { name: Comps-sur-Artuby, lat: 43.7105, lng: 6.508, elevationM: 900, distanceKm: 37.3, checkedAgainst: none }
