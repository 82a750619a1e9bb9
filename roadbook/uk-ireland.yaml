id: uk-ireland
name: UK & Ireland
order: 1
roads:
  - id: snaefell-mountain-road
    name: Snaefell Mountain Road
    region: Isle of Man
    lengthKm: 22
    tags: [sweepers, moorland, openViews]
    freeInPack: true
    cyclistBusy: false
    description: >-
      The mountain section of the TT course leaves Ramsey by a wooded hairpin,
      climbs through the Gooseneck and then runs in long, open bends across the
      bare shoulder of Snaefell. Most of it has no speed limit, but it is an
      ordinary two-way road with commuters coming the other way. Cloud settles
      on the top without warning, the crosswind at Windy Corner is well named,
      and tram rails cross the road at the Bungalow.
    season: >-
      Open all year unless there is snow or ice, but closed for TT and Manx
      Grand Prix racing and one-way towards Douglas during the TT.
    landmarks:
      - { name: Ramsey, lat: 54.3217, lng: -4.3864, elevationM: 8, distanceKm: 0, checkedAgainst: osm }
      - { name: Ramsey Hairpin, lat: 54.3138, lng: -4.3839, elevationM: 45, distanceKm: 1, checkedAgainst: osm }
      - { name: Gooseneck, lat: 54.3055, lng: -4.3815, elevationM: 168, distanceKm: 2.7, checkedAgainst: osm }
      - { name: Guthrie’s Memorial, lat: 54.2954, lng: -4.4055, elevationM: 315, distanceKm: 4.8, checkedAgainst: osm }
      - { name: Mountain Box, lat: 54.2782, lng: -4.4431, elevationM: 400, distanceKm: 8, checkedAgainst: osm }
      - { name: The Bungalow, lat: 54.2513, lng: -4.4631, elevationM: 410, distanceKm: 11.4, checkedAgainst: osm }
      - { name: Hailwood’s Height, lat: 54.2466, lng: -4.466, elevationM: 422, distanceKm: 12, checkedAgainst: osm }
      - { name: Windy Corner, lat: 54.2307, lng: -4.4701, elevationM: 375, distanceKm: 14, checkedAgainst: osm }
      - { name: Keppel Gate, lat: 54.215, lng: -4.4788, elevationM: 335, distanceKm: 15.9, checkedAgainst: osm }
      - { name: Creg-ny-Baa, lat: 54.2073, lng: -4.4664, elevationM: 245, distanceKm: 17.2, checkedAgainst: osm }
      - { name: Brandish, lat: 54.196, lng: -4.4772, elevationM: 165, distanceKm: 18.7, checkedAgainst: osm }
      - { name: Hillberry, lat: 54.1864, lng: -4.475, elevationM: 120, distanceKm: 19.8, checkedAgainst: osm }
      - { name: Douglas, lat: 54.1719, lng: -4.4679, elevationM: 85, distanceKm: 21.6, checkedAgainst: osm }

  - id: bealach-na-ba
    name: Bealach na Bà
    region: Wester Ross, Scotland
    lengthKm: 21
    tags: [singleTrack, hairpins, steep]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The old drovers’ pass to Applecross makes the greatest ascent of any road
      in Britain, from the shore of Loch Kishorn to a stony plateau that faces
      Skye. It is a single lane all the way, with a stack of tight hairpins
      wedged under the cliffs near the top. Look well ahead for oncoming traffic
      and be ready to reverse to a passing place; it is no road for learners,
      caravans or large motorhomes.
    season: >-
      Often impassable in wintry weather, when the coast road by Shieldaig is
      the way round.
    landmarks:
      - { name: Kishorn, lat: 57.3988, lng: -5.6022, elevationM: 28, distanceKm: 0, checkedAgainst: published }
      - { name: Tornapress, lat: 57.4183, lng: -5.6028, elevationM: 10, distanceKm: 2.7, checkedAgainst: published }
      - { name: Russel Burn, lat: 57.4089, lng: -5.6405, elevationM: 100, distanceKm: 5.9, checkedAgainst: published }
      - { name: Allt a’ Chumhaing, lat: 57.4079, lng: -5.6805, elevationM: 370, distanceKm: 9.6, checkedAgainst: published }
      - { name: Bealach hairpins, lat: 57.4113, lng: -5.6983, elevationM: 550, distanceKm: 11.3, checkedAgainst: published }
      - { name: Bealach na Bà, lat: 57.4181, lng: -5.7072, elevationM: 626, distanceKm: 12.5, checkedAgainst: published }
      - { name: Applecross, lat: 57.4336, lng: -5.8133, elevationM: 9, distanceKm: 21, checkedAgainst: published }

  - id: ullapool-to-durness
    name: 'North Coast 500: Ullapool to Durness'
    region: North West Highlands, Scotland
    lengthKm: 111
    tags: [sweepers, lakes, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The finest stretch of the North Coast 500 passes the lone sandstone peaks
      of Assynt, the ruin of Ardvreck Castle and the curved bridge at Kylesku.
      The road is wide and flowing for most of the way, then narrows to single
      track with passing places for the last run to the north coast. Fill up in
      Ullapool, and slow down at dusk, when red deer come to the verges.
    season: >-
      Open all year, and busiest with motorhomes from June to August.
    landmarks:
      - { name: Ullapool, lat: 57.8975, lng: -5.159, elevationM: 15, distanceKm: 0, checkedAgainst: published }
      - { name: Ardmair, lat: 57.9344, lng: -5.1941, elevationM: 5, distanceKm: 5.4, checkedAgainst: osm }
      - { name: Drumrunie, lat: 57.9993, lng: -5.1037, elevationM: 110, distanceKm: 15.7, checkedAgainst: osm }
      - { name: Knockan Crag, lat: 58.0346, lng: -5.0713, elevationM: 220, distanceKm: 20.4, checkedAgainst: osm }
      - { name: Ledmore, lat: 58.0667, lng: -4.9724, elevationM: 150, distanceKm: 28.3, checkedAgainst: osm }
      - { name: Inchnadamph, lat: 58.1488, lng: -4.9738, elevationM: 75, distanceKm: 38.4, checkedAgainst: published }
      - { name: Skiag Bridge, lat: 58.1727, lng: -5.0028, elevationM: 75, distanceKm: 41.8, checkedAgainst: osm }
      - { name: Quinag, lat: 58.2, lng: -5.005, elevationM: 250, distanceKm: 45.3, checkedAgainst: none }
      - { name: Kylesku Bridge, lat: 58.2569, lng: -5.0233, elevationM: 30, distanceKm: 54.3, checkedAgainst: published }
      - { name: Scourie, lat: 58.3518, lng: -5.1519, elevationM: 20, distanceKm: 70, checkedAgainst: published }
      - { name: Laxford Bridge, lat: 58.3738, lng: -5.0174, elevationM: 10, distanceKm: 80.4, checkedAgainst: osm }
      - { name: Rhiconich, lat: 58.4243, lng: -4.9902, elevationM: 20, distanceKm: 87.8, checkedAgainst: published }
      - { name: Gualin, lat: 58.4665, lng: -4.9012, elevationM: 170, distanceKm: 95.4, checkedAgainst: published }
      - { name: Kyle of Durness, lat: 58.5449, lng: -4.7792, elevationM: 5, distanceKm: 107.4, checkedAgainst: published }
      - { name: Durness, lat: 58.5686, lng: -4.7463, elevationM: 40, distanceKm: 110.9, checkedAgainst: osm }

  - id: snow-roads
    name: The SnowRoads
    region: Cairngorms, Scotland
    lengthKm: 137
    tags: [sweepers, moorland, steep]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Following an eighteenth-century military road, this route crosses the
      Cairnwell, the highest main-road pass in Britain, then runs down Royal
      Deeside and climbs again over the Lecht. Long sight lines across the
      heather alternate with abrupt crests and steep ramps. Treat every blind
      summit as if a bend follows, because several do, and expect deer and
      grouse on the road.
    season: >-
      Snow gates close the Cairnwell and the Lecht at short notice between
      November and April.
    landmarks:
      - { name: Blairgowrie, lat: 56.5935, lng: -3.3321, elevationM: 70, distanceKm: 0, checkedAgainst: osm }
      - { name: Bridge of Cally, lat: 56.6468, lng: -3.4046, elevationM: 190, distanceKm: 8.6, checkedAgainst: osm }
      - { name: Lair, lat: 56.7534, lng: -3.4041, elevationM: 335, distanceKm: 21, checkedAgainst: osm }
      - { name: Spittal of Glenshee, lat: 56.8115, lng: -3.4568, elevationM: 345, distanceKm: 29, checkedAgainst: osm }
      - { name: Cairnwell Pass, lat: 56.8808, lng: -3.4106, elevationM: 670, distanceKm: 38, checkedAgainst: osm }
      - { name: Braemar, lat: 57.0065, lng: -3.3979, elevationM: 338, distanceKm: 53.3, checkedAgainst: osm }
      - { name: Invercauld Bridge, lat: 57.0034, lng: -3.3429, elevationM: 320, distanceKm: 57.9, checkedAgainst: published }
      - { name: Crathie, lat: 57.0402, lng: -3.2153, elevationM: 280, distanceKm: 67.8, checkedAgainst: osm }
      - { name: Bridge of Gairn, lat: 57.0605, lng: -3.0744, elevationM: 240, distanceKm: 77.3, checkedAgainst: osm }
      - { name: Gairnshiel, lat: 57.0918, lng: -3.1628, elevationM: 335, distanceKm: 85, checkedAgainst: osm }
      - { name: Glas-choille, lat: 57.1258, lng: -3.1453, elevationM: 550, distanceKm: 89.8, checkedAgainst: osm }
      - { name: Corgarff, lat: 57.1611, lng: -3.1945, elevationM: 385, distanceKm: 96.3, checkedAgainst: osm }
      - { name: Cock Bridge, lat: 57.1658, lng: -3.2301, elevationM: 405, distanceKm: 98.7, checkedAgainst: osm }
      - { name: The Lecht, lat: 57.2017, lng: -3.2484, elevationM: 640, distanceKm: 103.2, checkedAgainst: osm }
      - { name: Tomintoul, lat: 57.2508, lng: -3.3781, elevationM: 345, distanceKm: 114.2, checkedAgainst: osm }
      - { name: Bridge of Brown, lat: 57.2671, lng: -3.4564, elevationM: 340, distanceKm: 121, checkedAgainst: published }
      - { name: Grantown-on-Spey, lat: 57.3305, lng: -3.6087, elevationM: 223, distanceKm: 137, checkedAgainst: published }

  - id: wrynose-and-hardknott
    name: Wrynose and Hardknott Passes
    region: Lake District, England
    lengthKm: 17
    tags: [singleTrack, steep, hairpins]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Two passes in quick succession follow a Roman route from Little Langdale
      to Eskdale, and Hardknott is as steep as any road in England. The tarmac
      is rippled and barely a car wide, and the hairpins are steepest on their
      inside edge. Choose first gear early, give way to anything climbing and
      descend on the engine, since brakes overheat here.
    season: >-
      Avoid both passes in frost or snow, when they can be impassable for days.
      Neither is fit for caravans or motorhomes in any season.
    landmarks:
      - { name: Little Langdale, lat: 54.4213, lng: -3.0551, elevationM: 125, distanceKm: 0, checkedAgainst: published }
      - { name: Fell Foot, lat: 54.419, lng: -3.0815, elevationM: 110, distanceKm: 2.1, checkedAgainst: none }
      - { name: Wrynose Pass, lat: 54.4143, lng: -3.1163, elevationM: 393, distanceKm: 4.8, checkedAgainst: osm }
      - { name: Wrynose Bottom, lat: 54.4105, lng: -3.137, elevationM: 250, distanceKm: 6.4, checkedAgainst: none }
      - { name: Cockley Beck, lat: 54.4046, lng: -3.162, elevationM: 220, distanceKm: 8.4, checkedAgainst: published }
      - { name: Hardknott Pass, lat: 54.4028, lng: -3.1849, elevationM: 393, distanceKm: 10.3, checkedAgainst: osm }
      - { name: Hardknott Roman Fort, lat: 54.4015, lng: -3.2035, elevationM: 210, distanceKm: 11.8, checkedAgainst: none }
      - { name: Brotherilkeld, lat: 54.3995, lng: -3.2165, elevationM: 95, distanceKm: 12.8, checkedAgainst: none }
      - { name: Dalegarth, lat: 54.3953, lng: -3.2746, elevationM: 55, distanceKm: 17.1, checkedAgainst: published }

  - id: buttertubs-pass
    name: Buttertubs Pass and Swaledale
    region: Yorkshire Dales, England
    lengthKm: 27
    tags: [moorland, steep, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      From Hawes the road climbs straight onto the moor, passes the limestone
      potholes that give it its name and edges down a steep valley side into
      Swaledale. The second half is slower, winding between stone walls and
      field barns to Reeth. Sheep wander freely on the top, the cattle grids are
      slick when wet, and only a thin barrier guards the drop above Thwaite.
    season: >-
      Open all year, though snow lies on the top in cold spells.
    landmarks:
      - { name: Hawes, lat: 54.3044, lng: -2.195, elevationM: 236, distanceKm: 0, checkedAgainst: published }
      - { name: Simonstone, lat: 54.3191, lng: -2.1978, elevationM: 290, distanceKm: 2.3, checkedAgainst: published }
      - { name: Buttertubs Pass, lat: 54.3552, lng: -2.2048, elevationM: 526, distanceKm: 6.7, checkedAgainst: osm }
      - { name: Thwaite, lat: 54.3773, lng: -2.1663, elevationM: 290, distanceKm: 10.5, checkedAgainst: osm }
      - { name: Muker, lat: 54.3767, lng: -2.1405, elevationM: 250, distanceKm: 12.4, checkedAgainst: published }
      - { name: Satron, lat: 54.3749, lng: -2.0933, elevationM: 240, distanceKm: 15.7, checkedAgainst: published }
      - { name: Gunnerside, lat: 54.3792, lng: -2.077, elevationM: 230, distanceKm: 17.1, checkedAgainst: osm }
      - { name: Low Row, lat: 54.3771, lng: -2.0289, elevationM: 215, distanceKm: 20.7, checkedAgainst: published }
      - { name: Healaugh, lat: 54.3868, lng: -1.9739, elevationM: 205, distanceKm: 24.7, checkedAgainst: published }
      - { name: Reeth, lat: 54.3895, lng: -1.9429, elevationM: 200, distanceKm: 26.9, checkedAgainst: osm }

  - id: snake-pass
    name: Snake Pass
    region: Peak District, England
    lengthKm: 22
    tags: [flowing, moorland, forest]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The A57 rises out of Glossop to the peat moors between Kinder Scout and
      Bleaklow, then winds down through conifer woods to the Ladybower
      Reservoir. The bends link well, but several tighten unexpectedly and the
      road has a poor accident record. The hillside is slowly slipping, so
      expect dips in the surface and temporary traffic lights on the eastern
      side.
    season: >-
      Among the first roads in England to close for snow, and sometimes shut for
      landslip repairs.
    landmarks:
      - { name: Glossop, lat: 53.4435, lng: -1.949, elevationM: 156, distanceKm: 0, checkedAgainst: osm }
      - { name: Snake Summit, lat: 53.4329, lng: -1.8689, elevationM: 512, distanceKm: 6.5, checkedAgainst: osm }
      - { name: Birchin Clough, lat: 53.4194, lng: -1.8369, elevationM: 350, distanceKm: 9.5, checkedAgainst: osm }
      - { name: Snake Inn, lat: 53.4117, lng: -1.8325, elevationM: 320, distanceKm: 10.6, checkedAgainst: osm }
      - { name: Alport Bridge, lat: 53.4028, lng: -1.7891, elevationM: 240, distanceKm: 14, checkedAgainst: osm }
      - { name: Hagg Farm, lat: 53.3944, lng: -1.7576, elevationM: 250, distanceKm: 16.4, checkedAgainst: osm }
      - { name: Ashopton Viaduct, lat: 53.3746, lng: -1.7084, elevationM: 210, distanceKm: 21, checkedAgainst: osm }
      - { name: Ladybower Inn, lat: 53.3748, lng: -1.6939, elevationM: 220, distanceKm: 22, checkedAgainst: osm }

  - id: black-mountain-pass
    name: Black Mountain Pass
    region: Bannau Brycheiniog, Wales
    lengthKm: 20
    tags: [sweepers, moorland, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Road testers have long favoured the A4069, which loops over unfenced
      common land above Brynamman with the next few bends always in view. Beyond
      the old lime quarries it drops round the Tro Gwcw hairpin and follows the
      Sawdde through woods to Llangadog. Sheep and ponies stand in the road, and
      the reduced speed limit on the mountain is enforced.
    season: >-
      Open all year, with ice and hill fog on the top in winter.
    landmarks:
      - { name: Brynamman, lat: 51.8126, lng: -3.867, elevationM: 185, distanceKm: 0, checkedAgainst: osm }
      - { name: Upper Brynamman, lat: 51.817, lng: -3.8632, elevationM: 210, distanceKm: 0.6, checkedAgainst: published }
      - { name: Black Mountain summit, lat: 51.8543, lng: -3.8425, elevationM: 493, distanceKm: 6.3, checkedAgainst: osm }
      - { name: Tro Gwcw, lat: 51.8613, lng: -3.8331, elevationM: 330, distanceKm: 9, checkedAgainst: osm }
      - { name: Pont Aber, lat: 51.8879, lng: -3.835, elevationM: 130, distanceKm: 12.9, checkedAgainst: osm }
      - { name: Pont-ar-llechau, lat: 51.9042, lng: -3.8502, elevationM: 95, distanceKm: 15.1, checkedAgainst: osm }
      - { name: Bont Fawr, lat: 51.9164, lng: -3.87, elevationM: 80, distanceKm: 17.1, checkedAgainst: osm }
      - { name: Llangadog, lat: 51.9381, lng: -3.8829, elevationM: 52, distanceKm: 19.8, checkedAgainst: osm }

  - id: antrim-coast-road
    name: Antrim Coast Road
    region: County Antrim, Northern Ireland
    lengthKm: 64
    tags: [coastal, flowing, moorland]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Blasted from the foot of the cliffs in the 1830s, the A2 runs just above
      the waves past the mouths of the Glens of Antrim, with Scotland in sight
      on a clear day. After Cushendall it turns inland and climbs over open
      moor, crossing the vanishing lake of Loughareema on the way to
      Ballycastle. Watch for coaches on the headlands, and for stones and
      seaweed on the road after a gale.
    landmarks:
      - { name: Larne, lat: 54.8566, lng: -5.8105, elevationM: 25, distanceKm: 0, checkedAgainst: osm }
      - { name: Ballygally, lat: 54.8998, lng: -5.8624, elevationM: 5, distanceKm: 6.9, checkedAgainst: published }
      - { name: Glenarm, lat: 54.9685, lng: -5.9555, elevationM: 5, distanceKm: 17.8, checkedAgainst: osm }
      - { name: Carnlough, lat: 54.9918, lng: -5.9904, elevationM: 5, distanceKm: 22, checkedAgainst: geonames }
      - { name: Garron Point, lat: 55.0482, lng: -5.9634, elevationM: 10, distanceKm: 29, checkedAgainst: osm }
      - { name: Waterfoot, lat: 55.0617, lng: -6.0613, elevationM: 5, distanceKm: 36.2, checkedAgainst: osm }
      - { name: Cushendall, lat: 55.0804, lng: -6.0628, elevationM: 16, distanceKm: 38.8, checkedAgainst: osm }
      - { name: Glendun Viaduct, lat: 55.1224, lng: -6.0958, elevationM: 65, distanceKm: 46, checkedAgainst: osm }
      - { name: Moor summit, lat: 55.1448, lng: -6.1022, elevationM: 265, distanceKm: 51.4, checkedAgainst: osm }
      - { name: Loughareema, lat: 55.1568, lng: -6.1095, elevationM: 230, distanceKm: 53, checkedAgainst: osm }
      - { name: Ballyvoy, lat: 55.1996, lng: -6.1863, elevationM: 75, distanceKm: 60.3, checkedAgainst: osm }
      - { name: Ballycastle, lat: 55.2027, lng: -6.2363, elevationM: 5, distanceKm: 63.8, checkedAgainst: osm }

  - id: ring-of-kerry
    name: Ring of Kerry
    region: County Kerry, Ireland
    lengthKm: 170
    tags: [coastal, lakes, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      Ireland’s best-known circuit rounds the Iveragh Peninsula, with the
      Skellig rocks offshore at Coomakista and the lakes of Killarney spread out
      below Ladies View. The best driving is in the second half, from Waterville
      to Moll’s Gap and down through the oak woods. Coaches travel anticlockwise
      and fill the narrow, bumpy sections, so start early to stay ahead of them.
    season: >-
      Open all year, and crowded in July and August.
    landmarks:
      - { name: Killarney, lat: 52.0577, lng: -9.5073, elevationM: 32, distanceKm: 0, checkedAgainst: osm }
      - { name: Fossa, lat: 52.0702, lng: -9.5724, elevationM: 35, distanceKm: 5.3, checkedAgainst: osm }
      - { name: Killorglin, lat: 52.1065, lng: -9.7816, elevationM: 15, distanceKm: 21, checkedAgainst: osm }
      - { name: Glenbeigh, lat: 52.0565, lng: -9.9389, elevationM: 24, distanceKm: 34, checkedAgainst: osm }
      - { name: Mountain Stage, lat: 52.0328, lng: -9.9791, elevationM: 90, distanceKm: 38, checkedAgainst: osm }
      - { name: Kells, lat: 51.9997, lng: -10.0987, elevationM: 120, distanceKm: 50.3, checkedAgainst: osm }
      - { name: Cahersiveen, lat: 51.9474, lng: -10.2226, elevationM: 15, distanceKm: 61.3, checkedAgainst: osm }
      - { name: Waterville, lat: 51.8273, lng: -10.1721, elevationM: 10, distanceKm: 77.5, checkedAgainst: osm }
      - { name: Coomakista Pass, lat: 51.7762, lng: -10.1668, elevationM: 210, distanceKm: 85.2, checkedAgainst: osm }
      - { name: Caherdaniel, lat: 51.7697, lng: -10.1, elevationM: 40, distanceKm: 90.5, checkedAgainst: osm }
      - { name: Castlecove, lat: 51.7782, lng: -10.0307, elevationM: 10, distanceKm: 97, checkedAgainst: osm }
      - { name: Sneem, lat: 51.8375, lng: -9.8985, elevationM: 10, distanceKm: 111.5, checkedAgainst: osm }
      - { name: Parknasilla, lat: 51.8182, lng: -9.8714, elevationM: 15, distanceKm: 114.7, checkedAgainst: osm }
      - { name: Blackwater Bridge, lat: 51.8564, lng: -9.7432, elevationM: 20, distanceKm: 125.5, checkedAgainst: osm }
      - { name: Kenmare, lat: 51.884, lng: -9.5905, elevationM: 15, distanceKm: 138, checkedAgainst: osm }
      - { name: Moll’s Gap, lat: 51.9387, lng: -9.6577, elevationM: 260, distanceKm: 147, checkedAgainst: osm }
      - { name: Ladies View, lat: 51.9672, lng: -9.5929, elevationM: 130, distanceKm: 153, checkedAgainst: osm }
      - { name: Torc, lat: 52.006, lng: -9.5068, elevationM: 30, distanceKm: 163, checkedAgainst: osm }
      - { name: Muckross, lat: 52.0299, lng: -9.4891, elevationM: 35, distanceKm: 166.2, checkedAgainst: osm }
      - { name: Killarney, lat: 52.0577, lng: -9.5073, elevationM: 32, distanceKm: 170, checkedAgainst: osm }
