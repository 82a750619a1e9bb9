id: winter-sun
name: Winter Sun
order: 6
roads:
  - id: teide-road
    name: Teide Road
    region: Tenerife, Spain
    lengthKm: 76
    tags: [volcanic, highAltitude, sweepers]
    freeInPack: true
    cyclistBusy: true
    description: >-
      The TF-21 climbs from the terraces above La Orotava, through the cloud
      layer and out into the sunlit crater of Las Cañadas, directly beneath
      Spain’s highest mountain. Long straights cross the lava fields before a
      superb run of bends drops through the pines to Vilaflor. Professional
      cycling teams train here all winter, and hire cars stop without warning at
      every view. It can be near freezing on top while the beaches are warm, and
      there is no fuel in the national park.
    season: Open all year, apart from a few days of snow or ice.
    landmarks:
      - { name: La Orotava, lat: 28.3839, lng: -16.5138, elevationM: 538, distanceKm: 0, checkedAgainst: osm }
      - { name: Aguamansa, lat: 28.3616, lng: -16.5011, elevationM: 1092, distanceKm: 9.4, checkedAgainst: osm }
      - { name: Mirador Piedra la Rosa, lat: 28.3407, lng: -16.5252, elevationM: 1483, distanceKm: 16, checkedAgainst: osm }
      - { name: El Portillo, lat: 28.306, lng: -16.5646, elevationM: 2033, distanceKm: 25.4, checkedAgainst: osm }
      - { name: Tabonal Negro, lat: 28.2578, lng: -16.611, elevationM: 2362, distanceKm: 34.7, checkedAgainst: osm }
      - { name: Los Azulejos, lat: 28.2183, lng: -16.6277, elevationM: 2120, distanceKm: 40.6, checkedAgainst: osm }
      - { name: Llano de Ucanca, lat: 28.2112, lng: -16.635, elevationM: 2022, distanceKm: 42, checkedAgainst: osm }
      - { name: Boca Tauce, lat: 28.2141, lng: -16.6783, elevationM: 2039, distanceKm: 46.4, checkedAgainst: osm }
      - { name: El Retamar, lat: 28.1979, lng: -16.6729, elevationM: 2206, distanceKm: 50, checkedAgainst: osm }
      - { name: Mirador de Vilaflor, lat: 28.1718, lng: -16.6449, elevationM: 1790, distanceKm: 56.5, checkedAgainst: osm }
      - { name: Vilaflor, lat: 28.157, lng: -16.6382, elevationM: 1411, distanceKm: 61.8, checkedAgainst: osm }
      - { name: Granadilla de Abona, lat: 28.1195, lng: -16.5776, elevationM: 653, distanceKm: 75.6, checkedAgainst: osm }

  - id: masca-road
    name: Masca Road
    region: Tenerife, Spain
    lengthKm: 22
    tags: [hairpins, steep, singleTrack]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The TF-436 hops over a ridge from Santiago del Teide and plunges into the
      Teno mountains, with La Gomera on the horizon and the hamlet of Masca
      perched on a spur below. The hairpins are very steep and often too narrow
      for two, so note each passing place and be ready to reverse uphill. Beyond
      Masca the crowds thin and the road widens through the green valley of El
      Palmar. Arrive before mid-morning, ahead of the minibuses and jeep tours.
    season: >-
      Open all year. Masca’s few parking spaces fill early and are time-limited.
    landmarks:
      - { name: Santiago del Teide, lat: 28.2968, lng: -16.8173, elevationM: 930, distanceKm: 0, checkedAgainst: osm }
      - { name: Mirador de Cherfe, lat: 28.2998, lng: -16.8241, elevationM: 1053, distanceKm: 1.3, checkedAgainst: osm }
      - { name: Masca, lat: 28.3056, lng: -16.8401, elevationM: 626, distanceKm: 5.2, checkedAgainst: osm }
      - { name: Cruz de Hilda, lat: 28.313, lng: -16.8458, elevationM: 779, distanceKm: 7.4, checkedAgainst: osm }
      - { name: Carrizal Alto, lat: 28.3201, lng: -16.8553, elevationM: 678, distanceKm: 8.9, checkedAgainst: osm }
      - { name: Altos de Baracán, lat: 28.3272, lng: -16.8558, elevationM: 808, distanceKm: 10.2, checkedAgainst: osm }
      - { name: Las Portelas, lat: 28.3271, lng: -16.8442, elevationM: 729, distanceKm: 12.8, checkedAgainst: osm }
      - { name: El Palmar, lat: 28.3437, lng: -16.8474, elevationM: 517, distanceKm: 16.2, checkedAgainst: osm }
      - { name: Buenavista del Norte, lat: 28.3699, lng: -16.8498, elevationM: 130, distanceKm: 22, checkedAgainst: osm }

  - id: fataga-road
    name: Fataga Valley Road
    region: Gran Canaria, Spain
    lengthKm: 48
    tags: [gorge, hairpins, desert]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The GC-60 leaves the resorts of Maspalomas and within minutes reaches the
      rim of a canyon that could be in Arizona. It zigzags down to the palm
      groves of Fataga, climbs again to San Bartolomé, and crosses into the
      pine-clad heart of the island below Roque Nublo before finishing above
      Tejeda. Club cyclists from all over Europe ride it in groups through the
      winter. Stones fall after rain, and buses sound their horns for good
      reason on the blind corners.
    season: Good all year, with almond blossom from late January.
    landmarks:
      - { name: Maspalomas, lat: 27.7725, lng: -15.5824, elevationM: 85, distanceKm: 0, checkedAgainst: osm }
      - { name: Degollada de las Yeguas, lat: 27.8194, lng: -15.5792, elevationM: 480, distanceKm: 7, checkedAgainst: published }
      - { name: Arteara, lat: 27.8503, lng: -15.565, elevationM: 370, distanceKm: 12, checkedAgainst: osm }
      - { name: Fataga, lat: 27.887, lng: -15.5635, elevationM: 600, distanceKm: 17, checkedAgainst: published }
      - { name: San Bartolomé de Tirajana, lat: 27.9226, lng: -15.5736, elevationM: 890, distanceKm: 24.5, checkedAgainst: osm }
      - { name: Cruz Grande, lat: 27.9296, lng: -15.5981, elevationM: 1250, distanceKm: 30.5, checkedAgainst: osm }
      - { name: Ayacata, lat: 27.958, lng: -15.6086, elevationM: 1310, distanceKm: 35.5, checkedAgainst: osm }
      - { name: El Carrizal turning, lat: 27.9631, lng: -15.63, elevationM: 1350, distanceKm: 39, checkedAgainst: osm }
      - { name: Roque Bentayga turning, lat: 27.9878, lng: -15.6311, elevationM: 1160, distanceKm: 44.2, checkedAgainst: osm }
      - { name: Tejeda, lat: 27.9951, lng: -15.6124, elevationM: 1100, distanceKm: 48.4, checkedAgainst: geonames }

  - id: sa-calobra
    name: Sa Calobra
    region: Mallorca, Spain
    lengthKm: 12.7
    tags: [hairpins, steep, coastal]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Built by hand in the 1930s to reach a cove where almost nobody lived, the
      Ma-2141 crosses the Coll dels Reis and unravels down bare limestone to the
      sea. At the Nus de sa Corbata, the tie knot, it loops round and passes
      beneath itself, and lower down it squeezes through a cleft one vehicle
      wide. Hundreds of cyclists ride it on a spring day, and coaches fill the
      hairpins from late morning. It is a dead end, so you get to drive it
      twice.
    season: Open all year and quietest from November to January.
    landmarks:
      - { name: Aqueduct junction, lat: 39.8157, lng: 2.8232, elevationM: 566, distanceKm: 0, checkedAgainst: published }
      - { name: Coll dels Reis, lat: 39.8276, lng: 2.8179, elevationM: 724, distanceKm: 2.5, checkedAgainst: published }
      - { name: Nus de sa Corbata, lat: 39.8322, lng: 2.8157, elevationM: 682, distanceKm: 3.1, checkedAgainst: published }
      - { name: Upper hairpins, lat: 39.8305, lng: 2.8077, elevationM: 493, distanceKm: 5.7, checkedAgainst: published }
      - { name: Lower hairpins, lat: 39.841, lng: 2.8054, elevationM: 280, distanceKm: 8.7, checkedAgainst: published }
      - { name: Cala Tuent turning, lat: 39.8383, lng: 2.7978, elevationM: 145, distanceKm: 10.7, checkedAgainst: published }
      - { name: Port de sa Calobra, lat: 39.8504, lng: 2.7997, elevationM: 26, distanceKm: 12.7, checkedAgainst: published }

  - id: serra-de-tramuntana
    name: Serra de Tramuntana
    region: Mallorca, Spain
    lengthKm: 109
    tags: [coastal, flowing, forest]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The Ma-10 runs the whole length of Mallorca’s mountain coast, first as a
      corniche above terraced villages and then, after Sóller, as a broad climb
      beneath Puig Major. Reservoirs, holm-oak woods and wrinkled grey rock fill
      the last third on the way down to Pollença. Allow most of a day, because
      Deià is a bottleneck and spring brings cyclists by the thousand. Shaded
      bends stay damp and slippery all winter, and wild goats stray onto the
      road.
    season: Open all year; snow occasionally closes the highest section.
    landmarks:
      - { name: Andratx, lat: 39.5796, lng: 2.4218, elevationM: 136, distanceKm: 0, checkedAgainst: published }
      - { name: Coll de sa Gramola, lat: 39.6099, lng: 2.4121, elevationM: 358, distanceKm: 5, checkedAgainst: published }
      - { name: Estellencs, lat: 39.6533, lng: 2.4816, elevationM: 152, distanceKm: 16.1, checkedAgainst: published }
      - { name: Banyalbufar, lat: 39.6873, lng: 2.5141, elevationM: 112, distanceKm: 23.3, checkedAgainst: published }
      - { name: Coll d’en Claret, lat: 39.6921, lng: 2.575, elevationM: 499, distanceKm: 34.3, checkedAgainst: published }
      - { name: Valldemossa turning, lat: 39.711, lng: 2.6105, elevationM: 378, distanceKm: 38.6, checkedAgainst: published }
      - { name: Deià, lat: 39.7478, lng: 2.6487, elevationM: 178, distanceKm: 47.9, checkedAgainst: published }
      - { name: Sóller, lat: 39.771, lng: 2.7063, elevationM: 25, distanceKm: 57.2, checkedAgainst: published }
      - { name: Mirador de ses Barques, lat: 39.7905, lng: 2.7252, elevationM: 399, distanceKm: 64.8, checkedAgainst: published }
      - { name: Monnàber Tunnel, lat: 39.791, lng: 2.7746, elevationM: 860, distanceKm: 72.3, checkedAgainst: published }
      - { name: Gorg Blau, lat: 39.8027, lng: 2.8138, elevationM: 623, distanceKm: 78.3, checkedAgainst: published }
      - { name: Escorca, lat: 39.8218, lng: 2.8696, elevationM: 681, distanceKm: 86.9, checkedAgainst: published }
      - { name: Coll de Femenia, lat: 39.8556, lng: 2.909, elevationM: 490, distanceKm: 96.2, checkedAgainst: published }
      - { name: Pollença, lat: 39.8831, lng: 3.0145, elevationM: 53, distanceKm: 108.9, checkedAgainst: published }

  - id: poiso-pass
    name: Poiso Pass
    region: Madeira, Portugal
    lengthKm: 24.1
    tags: [steep, forest, hairpins]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Before the tunnels, this was the way across Madeira: straight up from
      Monte, above Funchal, to the moor at Poiso, and down through ancient
      laurel forest to the north coast. The climb is relentless and the descent
      past the trout ponds of Ribeiro Frio is mossy and often wet, so stay in a
      low gear both ways. You may pass through sun, fog and rain in half an
      hour. A side road at the top leads to Pico do Areeiro, and parked cars
      narrow the road wherever a levada walk begins.
    landmarks:
      - { name: Monte, lat: 32.6766, lng: -16.9035, elevationM: 600, distanceKm: 0, checkedAgainst: osm }
      - { name: Terreiro da Luta, lat: 32.6853, lng: -16.9007, elevationM: 870, distanceKm: 2.6, checkedAgainst: osm }
      - { name: Ribeira das Cales, lat: 32.7003, lng: -16.9027, elevationM: 1170, distanceKm: 5.2, checkedAgainst: osm }
      - { name: Poiso, lat: 32.7126, lng: -16.8877, elevationM: 1400, distanceKm: 8.5, checkedAgainst: osm }
      - { name: Ribeiro Frio, lat: 32.735, lng: -16.8865, elevationM: 880, distanceKm: 12.9, checkedAgainst: osm }
      - { name: São Roque do Faial, lat: 32.7708, lng: -16.8565, elevationM: 255, distanceKm: 20.2, checkedAgainst: osm }
      - { name: Faial, lat: 32.7901, lng: -16.8529, elevationM: 90, distanceKm: 24.1, checkedAgainst: osm }

  - id: ronda-to-gaucin
    name: Ronda to Gaucín
    region: Andalusia, Spain
    lengthKm: 36
    tags: [sweepers, flowing, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The A-369 leaves Ronda over a bare limestone pass and then follows the
      ridge between the Genal and Guadiaro valleys, linking one white village to
      the next. It is wide, well surfaced and almost never straight, with far
      less traffic than the better-known road up from the coast. On a clear day
      you can see Gibraltar and Morocco from Gaucín. Watch for gusts on the
      exposed saddles, and for groups of fast motorcycles on Sunday mornings.
    season: Good all year; frost is possible near Ronda on winter mornings.
    landmarks:
      - { name: Ronda, lat: 36.733, lng: -5.1665, elevationM: 690, distanceKm: 0, checkedAgainst: none }
      - { name: Puerto de Encinas Borrachas, lat: 36.675, lng: -5.205, elevationM: 1000, distanceKm: 9.5, checkedAgainst: none }
      - { name: Atajate, lat: 36.6402, lng: -5.2461, elevationM: 745, distanceKm: 17.5, checkedAgainst: geonames }
      - { name: Benadalid, lat: 36.606, lng: -5.269, elevationM: 690, distanceKm: 23.5, checkedAgainst: none }
      - { name: Algatocín, lat: 36.5736, lng: -5.2755, elevationM: 725, distanceKm: 28.5, checkedAgainst: geonames }
      - { name: Gaucín, lat: 36.5195, lng: -5.316, elevationM: 620, distanceKm: 36.5, checkedAgainst: geonames }

  - id: tizi-n-tichka
    name: Tizi n’Tichka
    region: High Atlas, Morocco
    lengthKm: 91
    tags: [highAltitude, sweepers, hairpins]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The N9 carries everything that moves between Marrakech and the Sahara over
      the High Atlas, from red earth and pine woods on the north side to stony
      desert on the south. Years of rebuilding have turned much of it into
      broad, fast curves, with a grand set of loops above Taddart. Overloaded
      lorries crawl while taxis overtake blind, and police speed checks are
      frequent. Cross in daylight, as people and animals walk the unlit verges.
    season: >-
      Open all year, though snow can close it for hours or days between November
      and March.
    landmarks:
      - { name: Taferiat, lat: 31.5489, lng: -7.6096, elevationM: 797, distanceKm: 0, checkedAgainst: geonames }
      - { name: Touama, lat: 31.5334, lng: -7.4873, elevationM: 960, distanceKm: 13, checkedAgainst: osm }
      - { name: Tizi n’Aït Imguer, lat: 31.4897, lng: -7.4375, elevationM: 1450, distanceKm: 24.5, checkedAgainst: osm }
      - { name: Toufliht, lat: 31.4733, lng: -7.4326, elevationM: 1450, distanceKm: 27.5, checkedAgainst: osm }
      - { name: Zerkten, lat: 31.4517, lng: -7.3949, elevationM: 1240, distanceKm: 37, checkedAgainst: osm }
      - { name: Tazouggart, lat: 31.401, lng: -7.396, elevationM: 1380, distanceKm: 45, checkedAgainst: geonames }
      - { name: Taddart, lat: 31.3582, lng: -7.391, elevationM: 1577, distanceKm: 53, checkedAgainst: geonames }
      - { name: Tizi n’Tichka, lat: 31.2858, lng: -7.3808, elevationM: 2205, distanceKm: 68, checkedAgainst: published }
      - { name: Ighrem n’Ougdal, lat: 31.2316, lng: -7.4257, elevationM: 1941, distanceKm: 81, checkedAgainst: geonames }
      - { name: Agouim, lat: 31.1626, lng: -7.4656, elevationM: 1695, distanceKm: 91, checkedAgainst: osm }

  - id: troodos-road
    name: Troodos Mountain Road
    region: Troodos, Cyprus
    lengthKm: 36
    tags: [forest, sweepers, hairpins]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The B8 climbs from the vineyards north of Limassol to the old hill resort
      of Platres, then coils up through black pines to Troodos Square, just
      below Mount Olympus. The B9 takes over for a wider, faster descent past
      the terraces of the former Amiantos mine to Kakopetria. Cyprus drives on
      the left. Pine needles and grit collect on the bends, and half the island
      comes up on the first Sunday after snow.
    season: Open all year; chains may be required from January to March.
    landmarks:
      - { name: Trimiklini, lat: 34.8473, lng: 32.9115, elevationM: 565, distanceKm: 0, checkedAgainst: published }
      - { name: Saittas junction, lat: 34.8622, lng: 32.912, elevationM: 605, distanceKm: 1.9, checkedAgainst: osm }
      - { name: Pano Platres, lat: 34.8957, lng: 32.8686, elevationM: 1200, distanceKm: 10, checkedAgainst: osm }
      - { name: Troodos Square, lat: 34.924, lng: 32.8814, elevationM: 1721, distanceKm: 18, checkedAgainst: osm }
      - { name: Pano Amiantos, lat: 34.9296, lng: 32.9244, elevationM: 1305, distanceKm: 25, checkedAgainst: osm }
      - { name: Karvounas, lat: 34.9424, lng: 32.9305, elevationM: 1180, distanceKm: 28.5, checkedAgainst: osm }
      - { name: Spilia turning, lat: 34.9632, lng: 32.9266, elevationM: 925, distanceKm: 32, checkedAgainst: osm }
      - { name: Kakopetria, lat: 34.9909, lng: 32.9068, elevationM: 680, distanceKm: 36.5, checkedAgainst: osm }

  - id: jebel-hafeet
    name: Jebel Hafeet
    region: Abu Dhabi, United Arab Emirates
    lengthKm: 10
    tags: [desert, hairpins, sweepers]
    freeInPack: false
    cyclistBusy: true
    description: >-
      A lone limestone ridge rises from the desert outside Al Ain, and the road
      up it is lavishly built, with two lanes climbing, one descending and
      lights all the way. Hairpins and long, constant curves alternate to a vast
      car park looking out over the dunes and into Oman. Several corners tighten
      unexpectedly against concrete barriers, and the descent is hard on brakes.
      Cyclists climb it at dawn and after dark, and sunset brings slow family
      traffic.
    season: Best from November to March; summer heat is severe.
    landmarks:
      - { name: Foot of the mountain, lat: 24.1045, lng: 55.759, elevationM: 358, distanceKm: 0, checkedAgainst: osm }
      - { name: First hairpins, lat: 24.0959, lng: 55.758, elevationM: 480, distanceKm: 1.4, checkedAgainst: osm }
      - { name: Limestone cutting, lat: 24.0963, lng: 55.7603, elevationM: 555, distanceKm: 2.6, checkedAgainst: osm }
      - { name: Desert lookout, lat: 24.0889, lng: 55.7631, elevationM: 671, distanceKm: 3.9, checkedAgainst: osm }
      - { name: Upper bends, lat: 24.0857, lng: 55.7665, elevationM: 758, distanceKm: 4.8, checkedAgainst: osm }
      - { name: Summit car park, lat: 24.0586, lng: 55.7775, elevationM: 1016, distanceKm: 10, checkedAgainst: none }
