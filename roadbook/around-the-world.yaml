id: around-the-world
name: Around the World
order: 5
roads:
  - id: great-ocean-road
    name: Great Ocean Road
    region: Victoria, Australia
    lengthKm: 243
    tags: [coastal, flowing, forest]
    freeInPack: true
    cyclistBusy: true
    description: >-
      Soldiers home from the First World War cut this road into the cliffs as a
      memorial, and the stretch from Eastern View to Apollo Bay is still bend
      after bend just above the surf. It then turns inland through the Otway
      rainforest before returning to the sea at the Twelve Apostles. Heading
      west keeps you on the ocean side. Leave early to stay ahead of the
      coaches, and watch for visitors who have forgotten to drive on the left.
    season: >-
      Open all year, barring bushfires and landslips, and very busy from
      Christmas to the end of January.
    landmarks:
      - { name: Torquay, lat: -38.3374, lng: 144.317, elevationM: 15, distanceKm: 0, checkedAgainst: osm }
      - { name: Anglesea, lat: -38.4052, lng: 144.1889, elevationM: 9, distanceKm: 15.5, checkedAgainst: osm }
      - { name: Aireys Inlet, lat: -38.4632, lng: 144.1045, elevationM: 13, distanceKm: 26, checkedAgainst: osm }
      - { name: Eastern View, lat: -38.4719, lng: 144.045, elevationM: 10, distanceKm: 32, checkedAgainst: published }
      - { name: Lorne, lat: -38.541, lng: 143.9753, elevationM: 10, distanceKm: 45, checkedAgainst: osm }
      - { name: Wye River, lat: -38.6332, lng: 143.8921, elevationM: 10, distanceKm: 62, checkedAgainst: osm }
      - { name: Kennett River, lat: -38.6677, lng: 143.8616, elevationM: 8, distanceKm: 67, checkedAgainst: osm }
      - { name: Cape Patton, lat: -38.6918, lng: 143.8334, elevationM: 70, distanceKm: 72, checkedAgainst: osm }
      - { name: Skenes Creek, lat: -38.7242, lng: 143.7114, elevationM: 8, distanceKm: 85, checkedAgainst: osm }
      - { name: Apollo Bay, lat: -38.753, lng: 143.669, elevationM: 5, distanceKm: 90.5, checkedAgainst: osm }
      - { name: Otway ridge, lat: -38.7386, lng: 143.5743, elevationM: 325, distanceKm: 103.6, checkedAgainst: osm }
      - { name: Cape Otway turning, lat: -38.7826, lng: 143.5367, elevationM: 200, distanceKm: 110, checkedAgainst: osm }
      - { name: Glenaire, lat: -38.7804, lng: 143.431, elevationM: 30, distanceKm: 123, checkedAgainst: osm }
      - { name: Lavers Hill, lat: -38.6805, lng: 143.3912, elevationM: 465, distanceKm: 138, checkedAgainst: osm }
      - { name: Moonlight Head turning, lat: -38.7475, lng: 143.2619, elevationM: 180, distanceKm: 154.2, checkedAgainst: osm }
      - { name: Lower Gellibrand, lat: -38.7272, lng: 143.2499, elevationM: 25, distanceKm: 157.5, checkedAgainst: osm }
      - { name: Princetown, lat: -38.691, lng: 143.1557, elevationM: 10, distanceKm: 171, checkedAgainst: osm }
      - { name: Twelve Apostles, lat: -38.6625, lng: 143.1045, elevationM: 50, distanceKm: 177, checkedAgainst: none }
      - { name: Port Campbell, lat: -38.6191, lng: 142.9962, elevationM: 16, distanceKm: 188, checkedAgainst: osm }
      - { name: Peterborough, lat: -38.6043, lng: 142.873, elevationM: 8, distanceKm: 201, checkedAgainst: osm }
      - { name: Nullawarre, lat: -38.4693, lng: 142.7499, elevationM: 55, distanceKm: 226, checkedAgainst: osm }
      - { name: Allansford junction, lat: -38.384, lng: 142.6221, elevationM: 20, distanceKm: 243, checkedAgainst: osm }

  - id: milford-road
    name: Milford Road
    region: Fiordland, New Zealand
    lengthKm: 118
    tags: [forest, lakes, sweepers]
    freeInPack: false
    cyclistBusy: false
    description: >-
      State Highway 94 begins gently beside Lake Te Anau and across the Eglinton
      flats, then the beech forest closes in and the mountains turn to sheer,
      streaming rock. Traffic lights hold you at the rough-hewn Homer Tunnel,
      which slopes down to a set of hairpins and the fiord. Rain is the normal
      weather, and coaches run in convoy mid-morning and back in the afternoon.
      It is a dead end, so leave Te Anau with fuel for both ways.
    season: From May to November carry chains and expect avalanche closures.
    landmarks:
      - { name: Te Anau, lat: -45.4145, lng: 167.7178, elevationM: 210, distanceKm: 0, checkedAgainst: published }
      - { name: Te Anau Downs, lat: -45.1933, lng: 167.828, elevationM: 220, distanceKm: 30.1, checkedAgainst: published }
      - { name: Mirror Lakes, lat: -45.0283, lng: 168.0113, elevationM: 340, distanceKm: 58.1, checkedAgainst: published }
      - { name: Knobs Flat, lat: -44.976, lng: 168.0166, elevationM: 370, distanceKm: 64.2, checkedAgainst: published }
      - { name: Cascade Creek, lat: -44.8947, lng: 168.0839, elevationM: 480, distanceKm: 76.1, checkedAgainst: published }
      - { name: The Divide, lat: -44.8248, lng: 168.1172, elevationM: 532, distanceKm: 84.7, checkedAgainst: published }
      - { name: Hollyford turning, lat: -44.8137, lng: 168.0918, elevationM: 375, distanceKm: 88.2, checkedAgainst: published }
      - { name: Monkey Creek, lat: -44.8009, lng: 168.022, elevationM: 640, distanceKm: 94.6, checkedAgainst: published }
      - { name: Homer Tunnel, lat: -44.7649, lng: 167.9898, elevationM: 930, distanceKm: 100, checkedAgainst: published }
      - { name: The Chasm, lat: -44.7223, lng: 167.9501, elevationM: 240, distanceKm: 108.3, checkedAgainst: published }
      - { name: Milford Sound, lat: -44.6718, lng: 167.9254, elevationM: 5, distanceKm: 117.7, checkedAgainst: published }

  - id: crown-range-road
    name: Crown Range Road
    region: Otago, New Zealand
    lengthKm: 48
    tags: [hairpins, steep, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The short way from Queenstown to Wānaka opens with a tight zigzag onto the
      Crown Terrace, then traverses tussock slopes to one of the highest sealed
      passes in the country. The far side follows the Cardrona River down a
      narrow valley, crossing it again and again before the road straightens
      beyond the old hotel. Use a low gear on the way down to save the brakes.
      In winter, shaded bends hold ice and grit all day.
    season: Open all year; carry chains from June to September.
    landmarks:
      - { name: Arrow Junction, lat: -44.9808, lng: 168.8544, elevationM: 390, distanceKm: 0, checkedAgainst: osm }
      - { name: Top of the zigzag, lat: -44.9742, lng: 168.8643, elevationM: 590, distanceKm: 2.4, checkedAgainst: osm }
      - { name: Crown Terrace, lat: -44.9779, lng: 168.8946, elevationM: 720, distanceKm: 5.2, checkedAgainst: osm }
      - { name: Crown Range Summit, lat: -44.9918, lng: 168.9379, elevationM: 1076, distanceKm: 9.9, checkedAgainst: osm }
      - { name: Upper Cardrona Valley, lat: -44.9585, lng: 168.9572, elevationM: 790, distanceKm: 14.3, checkedAgainst: osm }
      - { name: Cardrona, lat: -44.881, lng: 169.0037, elevationM: 570, distanceKm: 24, checkedAgainst: osm }
      - { name: Wānaka, lat: -44.7019, lng: 169.1319, elevationM: 290, distanceKm: 47.6, checkedAgainst: osm }

  - id: chapmans-peak-drive
    name: Chapman’s Peak Drive
    region: Western Cape, South Africa
    lengthKm: 10
    tags: [coastal, flowing, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Chappies climbs out of Hout Bay to a lookout facing the Sentinel, then
      edges round the mountain on a ledge where sandstone cliffs meet the
      granite beneath. It is short and slow, passing under catch nets and a
      half-tunnel before the white sweep of Noordhoek Beach comes into view.
      Late afternoon has the best light. Mornings belong to cyclists and
      runners, and there is seldom room to pass them before the next bend.
    season: >-
      Open all year, but closed at short notice in high wind or heavy rain.
    tolls: A toll is charged in each direction.
    landmarks:
      - { name: Hout Bay, lat: -34.048, lng: 18.3612, elevationM: 13, distanceKm: 0, checkedAgainst: osm }
      - { name: East Fort, lat: -34.0556, lng: 18.3646, elevationM: 56, distanceKm: 1, checkedAgainst: osm }
      - { name: Toll plaza, lat: -34.0631, lng: 18.3717, elevationM: 85, distanceKm: 2.4, checkedAgainst: osm }
      - { name: Sentinel lookout, lat: -34.0706, lng: 18.3681, elevationM: 101, distanceKm: 3.4, checkedAgainst: osm }
      - { name: Chapman’s Peak viewpoint, lat: -34.0776, lng: 18.3569, elevationM: 153, distanceKm: 5.1, checkedAgainst: osm }
      - { name: Chapman’s Point, lat: -34.0915, lng: 18.352, elevationM: 110, distanceKm: 7.3, checkedAgainst: none }
      - { name: Noordhoek, lat: -34.0968, lng: 18.3752, elevationM: 30, distanceKm: 10, checkedAgainst: none }

  - id: road-to-pai
    name: The Road to Pai
    region: Chiang Mai and Mae Hong Son, Thailand
    lengthKm: 94
    tags: [hairpins, forest, steep]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Route 1095 is the opening leg of the Mae Hong Son Loop, and the T-shirts
      in Pai put its curves at 762. They come gently at first among the rice
      fields, then in steep, tightly wound clusters as the road crosses a
      pine-covered ridge and falls into the Pai valley. Minibuses cut the
      corners and first-time scooter riders stall in them. The inside of each
      hairpin is very steep, and slick with diesel after rain.
    season: >-
      Best from November to January; smoke haze follows, then rain from June to
      October.
    landmarks:
      - { name: Ban Nong Khong, lat: 19.0771, lng: 98.9243, elevationM: 340, distanceKm: 0, checkedAgainst: osm }
      - { name: Ban Sop Poeng, lat: 19.1053, lng: 98.8342, elevationM: 390, distanceKm: 12.6, checkedAgainst: osm }
      - { name: Ban Pa Pae, lat: 19.1217, lng: 98.7099, elevationM: 840, distanceKm: 30.5, checkedAgainst: osm }
      - { name: Ban Mae Lao, lat: 19.2048, lng: 98.6707, elevationM: 705, distanceKm: 43.9, checkedAgainst: osm }
      - { name: Kong Ngam Viewpoint, lat: 19.2237, lng: 98.6734, elevationM: 930, distanceKm: 48.6, checkedAgainst: osm }
      - { name: Rak Jang Viewpoint, lat: 19.2512, lng: 98.6382, elevationM: 1165, distanceKm: 57.5, checkedAgainst: osm }
      - { name: Ridge summit, lat: 19.2783, lng: 98.6048, elevationM: 1405, distanceKm: 64.7, checkedAgainst: osm }
      - { name: Huai Nam Dang turning, lat: 19.2756, lng: 98.5994, elevationM: 1365, distanceKm: 65.5, checkedAgainst: osm }
      - { name: Top of the Pai hairpins, lat: 19.2695, lng: 98.5264, elevationM: 1075, distanceKm: 75.7, checkedAgainst: osm }
      - { name: Foot of the Pai hairpins, lat: 19.2773, lng: 98.4969, elevationM: 620, distanceKm: 80.7, checkedAgainst: osm }
      - { name: Pai Memorial Bridge, lat: 19.2979, lng: 98.4649, elevationM: 490, distanceKm: 85.7, checkedAgainst: osm }
      - { name: Pai Canyon, lat: 19.3056, lng: 98.4535, elevationM: 540, distanceKm: 87.4, checkedAgainst: osm }
      - { name: Pai, lat: 19.3495, lng: 98.4306, elevationM: 540, distanceKm: 94.2, checkedAgainst: osm }

  - id: hai-van-pass
    name: Hải Vân Pass
    region: Đà Nẵng and Huế, Vietnam
    lengthKm: 20.5
    tags: [coastal, hairpins, sweepers]
    freeInPack: false
    cyclistBusy: false
    description: >-
      A tunnel now takes most of Highway 1’s traffic, leaving the old road to
      wind over a jungle headland with the sea on both sides. An imperial brick
      gate marks the top, and the descent northwards ends above the lagoon and
      sand spit of Lăng Cô. The name means ocean cloud, and the summit is often
      lost in it. Fuel tankers and livestock lorries are barred from the tunnel,
      so expect to meet one wide on a hairpin.
    season: Driest from February to August; autumn storms bring landslides.
    landmarks:
      - { name: Liên Chiểu Bridge, lat: 16.1434, lng: 108.1217, elevationM: 8, distanceKm: 0, checkedAgainst: osm }
      - { name: Đà Nẵng Bay bend, lat: 16.1441, lng: 108.1361, elevationM: 90, distanceKm: 2, checkedAgainst: osm }
      - { name: Hải Vân Gate, lat: 16.1874, lng: 108.1307, elevationM: 496, distanceKm: 9.5, checkedAgainst: osm }
      - { name: Northern hairpin, lat: 16.1939, lng: 108.1312, elevationM: 429, distanceKm: 10.3, checkedAgainst: osm }
      - { name: Lăng Cô Bay bend, lat: 16.2257, lng: 108.0947, elevationM: 70, distanceKm: 18, checkedAgainst: osm }
      - { name: Ham Ba Bridge, lat: 16.2206, lng: 108.0889, elevationM: 15, distanceKm: 19.4, checkedAgainst: osm }
      - { name: Lăng Cô Bridge, lat: 16.2264, lng: 108.0832, elevationM: 8, distanceKm: 20.5, checkedAgainst: osm }

  - id: wuling-pass
    name: Wuling Pass
    region: Nantou, Taiwan
    lengthKm: 54
    tags: [highAltitude, steep, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Highways 14 and 14A climb without a real pause from the subtropical basin
      of Puli to the highest road in Taiwan. A river gorge leads to Wushe, then
      come the pastures and guest houses of Qingjing, fir forest, and at last
      bare slopes of dwarf bamboo above the clouds. The top section narrows to
      little more than one lane, where cyclists tackling the island’s great
      climb are at their slowest. Go on a weekday, and take warm clothes
      whatever the weather below.
    season: >-
      Open all year, with night closures and chain controls in winter snow.
      Check for restrictions before going on down to Taroko, which the 2024
      earthquake badly damaged.
    landmarks:
      - { name: Puli, lat: 23.974, lng: 120.979, elevationM: 470, distanceKm: 0, checkedAgainst: none }
      - { name: Shizitou, lat: 23.9967, lng: 121.0389, elevationM: 588, distanceKm: 7.5, checkedAgainst: geonames }
      - { name: Nanshanxi, lat: 24.0072, lng: 121.0875, elevationM: 725, distanceKm: 13.5, checkedAgainst: geonames }
      - { name: Wushe, lat: 24.0225, lng: 121.1325, elevationM: 1149, distanceKm: 22.5, checkedAgainst: geonames }
      - { name: Qingjing, lat: 24.0478, lng: 121.1561, elevationM: 1736, distanceKm: 30.5, checkedAgainst: geonames }
      - { name: Songgang, lat: 24.0747, lng: 121.1697, elevationM: 2041, distanceKm: 35, checkedAgainst: geonames }
      - { name: Cuifeng, lat: 24.1072, lng: 121.1997, elevationM: 2309, distanceKm: 40.5, checkedAgainst: geonames }
      - { name: Yuanfeng, lat: 24.1177, lng: 121.237, elevationM: 2750, distanceKm: 47, checkedAgainst: geonames }
      - { name: Kunyang, lat: 24.1225, lng: 121.2725, elevationM: 3070, distanceKm: 52, checkedAgainst: geonames }
      - { name: Wuling, lat: 24.1372, lng: 121.2758, elevationM: 3275, distanceKm: 54, checkedAgainst: geonames }

  - id: hakone-loop
    name: Hakone and the Old Tōkaidō
    region: Kanagawa, Japan
    lengthKm: 26.8
    tags: [hairpins, forest, steep]
    freeInPack: false
    cyclistBusy: false
    description: >-
      This circuit of Japan’s best-known touge country climbs Route 1 through a
      string of hot-spring villages to the rim above Lake Ashi. It returns by
      the old Tōkaidō, the shoguns’ highway, which drops through cedar forest in
      the tightly stacked hairpins of the Nanamagari. Buses need both lanes in
      the bends, and weekend traffic crawls through Yumoto, so go early on a
      weekday.
    season: >-
      Snow and ice are possible from December to March. From April to November,
      motorcycles under 550 cc are barred from part of the old road on weekends
      and holidays, 08:00 to 15:00.
    landmarks:
      - { name: Yumoto, lat: 35.2329, lng: 139.1034, elevationM: 99, distanceKm: 0, checkedAgainst: osm }
      - { name: Tōnosawa, lat: 35.2331, lng: 139.0935, elevationM: 134, distanceKm: 1.1, checkedAgainst: osm }
      - { name: Ōhiradai, lat: 35.2401, lng: 139.0726, elevationM: 332, distanceKm: 4.1, checkedAgainst: osm }
      - { name: Miyanoshita, lat: 35.2424, lng: 139.0632, elevationM: 423, distanceKm: 5.8, checkedAgainst: osm }
      - { name: Kowakidani, lat: 35.2404, lng: 139.0538, elevationM: 523, distanceKm: 7.5, checkedAgainst: osm }
      - { name: Ashinoyu, lat: 35.2201, lng: 139.0431, elevationM: 849, distanceKm: 12.7, checkedAgainst: osm }
      - { name: Route 1 summit, lat: 35.2176, lng: 139.0385, elevationM: 874, distanceKm: 13.3, checkedAgainst: osm }
      - { name: Otama Pond, lat: 35.2055, lng: 139.0388, elevationM: 773, distanceKm: 15.9, checkedAgainst: osm }
      - { name: Nanamagari, lat: 35.2092, lng: 139.0571, elevationM: 569, distanceKm: 18.6, checkedAgainst: osm }
      - { name: Hatajuku, lat: 35.212, lng: 139.0625, elevationM: 403, distanceKm: 20.4, checkedAgainst: osm }
      - { name: Sukumogawa, lat: 35.2196, lng: 139.0733, elevationM: 272, distanceKm: 22.1, checkedAgainst: osm }
      - { name: Sanmaibashi, lat: 35.2335, lng: 139.1087, elevationM: 88, distanceKm: 26.2, checkedAgainst: osm }
      - { name: Yumoto, lat: 35.2329, lng: 139.1034, elevationM: 99, distanceKm: 26.8, checkedAgainst: osm }

  - id: serra-do-rio-do-rastro
    name: Serra do Rio do Rastro
    region: Santa Catarina, Brazil
    lengthKm: 24
    tags: [hairpins, steep, forest]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The SC-390 crosses farmland from Lauro Müller towards what looks like an
      unbroken green wall, and then goes straight up it. The top section is
      grooved concrete, its hairpins piled one above another between waterfalls,
      and it is lit at night. Lorries and coaches have to shunt in the tightest
      turns, so hang back and let them finish. Mornings are the best chance of a
      view before the cloud rolls in.
    season: >-
      Open all year, but landslides can close it after heavy rain, and ice forms
      near the top from June to August.
    landmarks:
      - { name: Lauro Müller, lat: -28.3928, lng: -49.3967, elevationM: 218, distanceKm: 0, checkedAgainst: geonames }
      - { name: Guatá, lat: -28.3858, lng: -49.4545, elevationM: 356, distanceKm: 6.5, checkedAgainst: none }
      - { name: Foot of the gorge wall, lat: -28.3951, lng: -49.5417, elevationM: 987, distanceKm: 18.8, checkedAgainst: osm }
      - { name: Lower hairpins, lat: -28.3975, lng: -49.5456, elevationM: 1153, distanceKm: 20.4, checkedAgainst: osm }
      - { name: Rio do Rastro waterfall, lat: -28.3993, lng: -49.55, elevationM: 1295, distanceKm: 21.9, checkedAgainst: osm }
      - { name: Alto da Serra, lat: -28.4018, lng: -49.5508, elevationM: 1389, distanceKm: 22.9, checkedAgainst: osm }
      - { name: Mirante da Serra, lat: -28.394, lng: -49.5499, elevationM: 1421, distanceKm: 24, checkedAgainst: osm }

  - id: los-caracoles
    name: Los Caracoles
    region: Valparaíso Region, Chile
    lengthKm: 24
    tags: [hairpins, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Route 60 follows the Juncal valley deep into the Andes, then climbs a
      slope of bare scree in 29 numbered bends, the snails that give it its
      name. Look back from bend 17 to see the whole ladder below you, with few
      barriers to spoil the view. This is the main freight route to Argentina,
      so expect slow lorries, spilt diesel and broken concrete. The drive ends
      at Portillo and the Laguna del Inca, short of the border tunnel.
    season: >-
      Best from November to April. In winter carry chains; snow can close it for
      days.
    landmarks:
      - { name: Guardia Vieja, lat: -32.9029, lng: -70.2689, elevationM: 1609, distanceKm: 0, checkedAgainst: osm }
      - { name: Alto de la Posada, lat: -32.8855, lng: -70.2148, elevationM: 1829, distanceKm: 6, checkedAgainst: geonames }
      - { name: Juncalillo bridge, lat: -32.867, lng: -70.1523, elevationM: 2207, distanceKm: 13.5, checkedAgainst: osm }
      - { name: Bend 1, lat: -32.8632, lng: -70.1469, elevationM: 2271, distanceKm: 14.3, checkedAgainst: osm }
      - { name: Bend 10, lat: -32.8593, lng: -70.1432, elevationM: 2406, distanceKm: 16.2, checkedAgainst: osm }
      - { name: Bend 17 lookout, lat: -32.8555, lng: -70.1429, elevationM: 2529, distanceKm: 17.9, checkedAgainst: osm }
      - { name: Bend 21, lat: -32.8486, lng: -70.1339, elevationM: 2603, distanceKm: 19.7, checkedAgainst: osm }
      - { name: Bend 22, lat: -32.8488, lng: -70.1421, elevationM: 2658, distanceKm: 20.5, checkedAgainst: osm }
      - { name: Bend 29, lat: -32.8456, lng: -70.132, elevationM: 2795, distanceKm: 22.9, checkedAgainst: osm }
      - { name: Portillo, lat: -32.8369, lng: -70.1286, elevationM: 2866, distanceKm: 24, checkedAgainst: osm }
