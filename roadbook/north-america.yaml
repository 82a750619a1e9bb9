id: north-america
name: North America
order: 4
roads:
  - id: going-to-the-sun-road
    name: Going-to-the-Sun Road
    region: Montana, USA
    lengthKm: 80
    tags: [highAltitude, lakes, openViews]
    freeInPack: true
    cyclistBusy: false
    description: >-
      The only road across Glacier National Park runs beside Lake McDonald,
      turns once at The Loop and then climbs a ledge cut into the Garden Wall
      all the way to Logan Pass. The lanes are narrow, with overhanging rock on
      one side and a low stone parapet on the other, and meltwater spills across
      them at the Weeping Wall. Start at dawn to beat the queues, and expect
      mountain goats and stopped cars near the top. Long or wide vehicles are
      barred from the upper section.
    season: Usually open throughout from late June or July to mid-October.
    tolls: >-
      The park entrance fee applies, plus a large per-person surcharge for
      non-US residents. Summer entry and parking rules change from year to year.
    landmarks:
      - { name: West Glacier, lat: 48.4948, lng: -113.9817, elevationM: 975, distanceKm: 0, checkedAgainst: published }
      - { name: Lake McDonald Lodge, lat: 48.6164, lng: -113.8761, elevationM: 975, distanceKm: 17.7, checkedAgainst: published }
      - { name: Avalanche Creek, lat: 48.6799, lng: -113.8194, elevationM: 1040, distanceKm: 26.7, checkedAgainst: published }
      - { name: The Loop, lat: 48.7549, lng: -113.8004, elevationM: 1310, distanceKm: 39.2, checkedAgainst: published }
      - { name: Bird Woman Falls Overlook, lat: 48.7394, lng: -113.7479, elevationM: 1570, distanceKm: 43.8, checkedAgainst: published }
      - { name: Big Bend, lat: 48.7276, lng: -113.725, elevationM: 1760, distanceKm: 47, checkedAgainst: published }
      - { name: Logan Pass, lat: 48.6966, lng: -113.7185, elevationM: 2026, distanceKm: 51.6, checkedAgainst: published }
      - { name: Siyeh Bend, lat: 48.7016, lng: -113.6678, elevationM: 1783, distanceKm: 56.1, checkedAgainst: published }
      - { name: Jackson Glacier Overlook, lat: 48.6784, lng: -113.6537, elevationM: 1610, distanceKm: 59.1, checkedAgainst: published }
      - { name: Rising Sun, lat: 48.6938, lng: -113.5184, elevationM: 1390, distanceKm: 70.6, checkedAgainst: published }
      - { name: St Mary, lat: 48.7438, lng: -113.4301, elevationM: 1370, distanceKm: 80.4, checkedAgainst: published }

  - id: beartooth-highway
    name: Beartooth Highway
    region: Montana and Wyoming, USA
    lengthKm: 103
    tags: [hairpins, highAltitude, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      US 212 leaves Red Lodge along Rock Creek, stacks its switchbacks up the
      canyon wall and emerges on a treeless plateau scattered with lakes. More
      hairpins drop from the pass into Wyoming, where the bends lengthen through
      pine forest towards Yellowstone’s back door. Snow can fall on any day of
      summer and close the road within the hour, so carry warm layers and be off
      the top before afternoon storms build.
    season: Usually open from late May to mid-October.
    landmarks:
      - { name: Red Lodge, lat: 45.1858, lng: -109.2468, elevationM: 1697, distanceKm: 0, checkedAgainst: geonames }
      - { name: Lake Fork turning, lat: 45.0819, lng: -109.3755, elevationM: 2050, distanceKm: 16.5, checkedAgainst: osm }
      - { name: First switchback, lat: 45.0233, lng: -109.4288, elevationM: 2641, distanceKm: 28.6, checkedAgainst: osm }
      - { name: Rock Creek Vista, lat: 45.0429, lng: -109.4071, elevationM: 2801, distanceKm: 32, checkedAgainst: osm }
      - { name: Wyoming state line, lat: 45.0046, lng: -109.411, elevationM: 3120, distanceKm: 38.7, checkedAgainst: osm }
      - { name: Beartooth Pass, lat: 44.969, lng: -109.4713, elevationM: 3337, distanceKm: 48.5, checkedAgainst: osm }
      - { name: Top of the World, lat: 44.9422, lng: -109.5599, elevationM: 2865, distanceKm: 61, checkedAgainst: osm }
      - { name: Beartooth Lake, lat: 44.9418, lng: -109.5961, elevationM: 2720, distanceKm: 64.5, checkedAgainst: osm }
      - { name: Chief Joseph Highway junction, lat: 44.93, lng: -109.7261, elevationM: 2180, distanceKm: 80, checkedAgainst: osm }
      - { name: Pilot and Index Overlook, lat: 44.9583, lng: -109.8103, elevationM: 2125, distanceKm: 88, checkedAgainst: osm }
      - { name: Colter Pass, lat: 45.0265, lng: -109.9003, elevationM: 2450, distanceKm: 99.7, checkedAgainst: osm }
      - { name: Cooke City, lat: 45.0194, lng: -109.9347, elevationM: 2310, distanceKm: 103, checkedAgainst: none }

  - id: million-dollar-highway
    name: Million Dollar Highway
    region: Colorado, USA
    lengthKm: 37
    tags: [gorge, hairpins, highAltitude]
    freeInPack: false
    cyclistBusy: false
    description: >-
      South of Ouray, US 550 is a shelf blasted into the Uncompahgre Gorge, with
      no barrier and in places nothing beyond the white line. It relaxes across
      Ironton Park, then loops up past rust-coloured mine workings to Red
      Mountain Pass before a faster descent to Silverton. Southbound traffic has
      the drop on its side, so anyone uneasy with heights should drive it
      northwards. Look out for fallen rock and for lorries using both lanes in
      the hairpins.
    season: Kept open all year, with closures for snow and avalanche control.
    landmarks:
      - { name: Ouray, lat: 38.0228, lng: -107.6715, elevationM: 2374, distanceKm: 0, checkedAgainst: osm }
      - { name: Look Out Point, lat: 38.0164, lng: -107.6706, elevationM: 2481, distanceKm: 2.3, checkedAgainst: osm }
      - { name: Bear Creek Falls, lat: 38.0, lng: -107.6603, elevationM: 2602, distanceKm: 4.5, checkedAgainst: osm }
      - { name: Ironton Park, lat: 37.9595, lng: -107.6621, elevationM: 2930, distanceKm: 10.3, checkedAgainst: osm }
      - { name: Red Mountain Overlook, lat: 37.9149, lng: -107.701, elevationM: 3235, distanceKm: 18, checkedAgainst: osm }
      - { name: Red Mountain Pass, lat: 37.8982, lng: -107.7124, elevationM: 3358, distanceKm: 20.8, checkedAgainst: osm }
      - { name: Chattanooga, lat: 37.8742, lng: -107.7245, elevationM: 3134, distanceKm: 25.9, checkedAgainst: osm }
      - { name: Silverton, lat: 37.8055, lng: -107.6713, elevationM: 2824, distanceKm: 36.6, checkedAgainst: osm }

  - id: trail-ridge-road
    name: Trail Ridge Road
    region: Colorado, USA
    lengthKm: 76
    tags: [highAltitude, sweepers, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      The highest continuous paved road in the United States crosses Rocky
      Mountain National Park on easy gradients and long, open curves. The middle
      of it lies far above the trees, on tundra where the wind can shove a
      motorcycle across its lane and the edges are unguarded. Thin air saps
      engines and people alike, and elk bring the traffic to a sudden halt.
      There is no fuel between Estes Park and Grand Lake.
    season: Usually open from late May to mid-October.
    tolls: >-
      The park entrance fee applies, plus a large per-person surcharge for
      non-US residents. Summer entry may need a timed reservation.
    landmarks:
      - { name: Estes Park, lat: 40.3803, lng: -105.5224, elevationM: 2307, distanceKm: 0, checkedAgainst: osm }
      - { name: Horseshoe Park, lat: 40.4047, lng: -105.6188, elevationM: 2607, distanceKm: 10, checkedAgainst: osm }
      - { name: Many Parks Curve, lat: 40.3872, lng: -105.6314, elevationM: 2953, distanceKm: 19.8, checkedAgainst: osm }
      - { name: Rainbow Curve, lat: 40.4005, lng: -105.6638, elevationM: 3300, distanceKm: 26.3, checkedAgainst: osm }
      - { name: Rock Cut, lat: 40.4121, lng: -105.7332, elevationM: 3695, distanceKm: 34.4, checkedAgainst: osm }
      - { name: Trail Ridge high point, lat: 40.4279, lng: -105.7591, elevationM: 3713, distanceKm: 38.3, checkedAgainst: osm }
      - { name: Medicine Bow Curve, lat: 40.4471, lng: -105.7543, elevationM: 3542, distanceKm: 41.6, checkedAgainst: osm }
      - { name: Milner Pass, lat: 40.4205, lng: -105.8116, elevationM: 3279, distanceKm: 47.7, checkedAgainst: osm }
      - { name: Farview Curve, lat: 40.3995, lng: -105.8351, elevationM: 3079, distanceKm: 51.3, checkedAgainst: osm }
      - { name: Kawuneeche Valley, lat: 40.3827, lng: -105.8491, elevationM: 2734, distanceKm: 60, checkedAgainst: osm }
      - { name: Grand Lake turning, lat: 40.252, lng: -105.835, elevationM: 2571, distanceKm: 76, checkedAgainst: osm }

  - id: big-sur
    name: Big Sur Coast Highway
    region: California, USA
    lengthKm: 143
    tags: [coastal, sweepers, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Between Carmel and San Simeon, Highway 1 rides the edge of the Santa Lucia
      Mountains, dipping into redwood canyons and leaping others on concrete
      arches such as Bixby Bridge. Southbound puts you on the ocean side, with
      the lay-bys to hand. Summer fog arrives without warning, sightseers wander
      into the road at the bridges, and fuel is scarce and dear. Landslides can
      cut the road for months with no way round, so check with Caltrans before
      setting out.
    season: >-
      Clearest in spring and autumn; slides are most likely after winter rain.
    landmarks:
      - { name: Carmel, lat: 36.5394, lng: -121.9102, elevationM: 10, distanceKm: 0, checkedAgainst: osm }
      - { name: Granite Canyon Bridge, lat: 36.4367, lng: -121.9196, elevationM: 35, distanceKm: 13.3, checkedAgainst: osm }
      - { name: Bixby Bridge, lat: 36.3725, lng: -121.9028, elevationM: 85, distanceKm: 21.2, checkedAgainst: osm }
      - { name: Hurricane Point, lat: 36.3575, lng: -121.9028, elevationM: 171, distanceKm: 23.1, checkedAgainst: osm }
      - { name: Point Sur, lat: 36.3097, lng: -121.8861, elevationM: 28, distanceKm: 29.8, checkedAgainst: osm }
      - { name: Big Sur Village, lat: 36.2702, lng: -121.8075, elevationM: 50, distanceKm: 38.3, checkedAgainst: geonames }
      - { name: Pfeiffer Big Sur State Park, lat: 36.2528, lng: -121.7873, elevationM: 70, distanceKm: 41.3, checkedAgainst: osm }
      - { name: Posts, lat: 36.2286, lng: -121.7639, elevationM: 285, distanceKm: 45.2, checkedAgainst: none }
      - { name: Nepenthe, lat: 36.2222, lng: -121.759, elevationM: 240, distanceKm: 46.3, checkedAgainst: none }
      - { name: Julia Pfeiffer Burns State Park, lat: 36.1589, lng: -121.6706, elevationM: 70, distanceKm: 59.2, checkedAgainst: osm }
      - { name: Gamboa Point, lat: 36.0496, lng: -121.5898, elevationM: 55, distanceKm: 74.5, checkedAgainst: osm }
      - { name: Limekiln, lat: 36.0086, lng: -121.5182, elevationM: 35, distanceKm: 83, checkedAgainst: osm }
      - { name: Willow Creek, lat: 35.8856, lng: -121.4587, elevationM: 85, distanceKm: 99, checkedAgainst: osm }
      - { name: Soda Springs, lat: 35.8217, lng: -121.3744, elevationM: 230, distanceKm: 112, checkedAgainst: osm }
      - { name: Ragged Point, lat: 35.7808, lng: -121.3296, elevationM: 110, distanceKm: 119, checkedAgainst: osm }
      - { name: Piedras Blancas, lat: 35.6702, lng: -121.2783, elevationM: 15, distanceKm: 133.5, checkedAgainst: osm }
      - { name: San Simeon, lat: 35.6439, lng: -121.1854, elevationM: 15, distanceKm: 143, checkedAgainst: osm }

  - id: mount-lemmon-highway
    name: Mount Lemmon Highway
    region: Arizona, USA
    lengthKm: 39
    tags: [sweepers, desert, highAltitude]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The Catalina Highway starts among the saguaro cactus on the edge of Tucson
      and ends in cool pine forest, passing a skyline of granite hoodoos at
      Windy Point. The surface is good and the bends are steady and well
      cambered, one flowing into the next for the whole climb. Cyclists train
      here all year and descend as fast as the cars, and the low speed limit is
      enforced. There is no fuel on the mountain, and the way down is the way
      you came.
    season: Open all year; winter snow can close the upper road.
    landmarks:
      - { name: Foot of the mountain, lat: 32.3029, lng: -110.7464, elevationM: 868, distanceKm: 0, checkedAgainst: osm }
      - { name: Babad Do’ag Vista, lat: 32.3096, lng: -110.7206, elevationM: 1088, distanceKm: 4.4, checkedAgainst: osm }
      - { name: Molino Basin, lat: 32.3367, lng: -110.6911, elevationM: 1326, distanceKm: 9, checkedAgainst: osm }
      - { name: Thimble Peak Vista, lat: 32.3521, lng: -110.7249, elevationM: 1605, distanceKm: 13.8, checkedAgainst: osm }
      - { name: Bear Canyon, lat: 32.3735, lng: -110.6929, elevationM: 1790, distanceKm: 18.6, checkedAgainst: osm }
      - { name: Windy Point, lat: 32.3685, lng: -110.7167, elevationM: 2014, distanceKm: 22.6, checkedAgainst: osm }
      - { name: San Pedro Vista, lat: 32.3995, lng: -110.6903, elevationM: 2240, distanceKm: 28, checkedAgainst: osm }
      - { name: Palisades, lat: 32.4109, lng: -110.715, elevationM: 2427, distanceKm: 31.7, checkedAgainst: osm }
      - { name: Highway high point, lat: 32.4102, lng: -110.7266, elevationM: 2495, distanceKm: 32.8, checkedAgainst: osm }
      - { name: Summerhaven turning, lat: 32.4482, lng: -110.7551, elevationM: 2410, distanceKm: 39.3, checkedAgainst: osm }

  - id: tail-of-the-dragon
    name: Tail of the Dragon
    region: North Carolina and Tennessee, USA
    lengthKm: 19.2
    tags: [forest, hairpins]
    freeInPack: false
    cyclistBusy: false
    description: >-
      US 129 packs a claimed 318 curves into one short stretch along the edge of
      the Great Smoky Mountains, with no houses and hardly a side turning to
      interrupt them. The corners are tight, steeply banked and mostly blind,
      and there is little to see but trees until the overlook above Calderwood
      Dam. The real hazard is oncoming traffic straying over the centre line, so
      keep well inside your lane and use the pull-offs to let others by. Weekday
      mornings are quietest, and the police are rarely far away.
    season: >-
      Best from April to early November; wet leaves and ice linger in the shade.
    landmarks:
      - { name: Deals Gap junction, lat: 35.4665, lng: -83.9195, elevationM: 535, distanceKm: 0, checkedAgainst: osm }
      - { name: Deals Gap state line, lat: 35.4736, lng: -83.9211, elevationM: 596, distanceKm: 1.1, checkedAgainst: osm }
      - { name: Upper bends, lat: 35.4875, lng: -83.9321, elevationM: 532, distanceKm: 4.7, checkedAgainst: osm }
      - { name: Parson Branch Road, lat: 35.4965, lng: -83.9338, elevationM: 440, distanceKm: 6.7, checkedAgainst: osm }
      - { name: Ridge bends, lat: 35.506, lng: -83.9492, elevationM: 538, distanceKm: 10.7, checkedAgainst: osm }
      - { name: Calderwood Overlook, lat: 35.5038, lng: -83.9763, elevationM: 450, distanceKm: 15.2, checkedAgainst: osm }
      - { name: Tabcat Creek Bridge, lat: 35.5244, lng: -83.9932, elevationM: 270, distanceKm: 19.2, checkedAgainst: osm }

  - id: blue-ridge-parkway
    name: 'Blue Ridge Parkway: Asheville to Cherokee'
    region: North Carolina, USA
    lengthKm: 120
    tags: [flowing, forest, openViews]
    freeInPack: false
    cyclistBusy: true
    description: >-
      The Parkway’s highest stretch runs from Asheville over Mount Pisgah and
      the Balsams to its end near Cherokee. It was laid out purely for pleasure,
      with no lorries, no traffic lights and an overlook every few minutes. Many
      curves tighten as they go, and the tunnels are unlit and may hide a
      cyclist, so switch your lights on and respect the low limit. Fill up
      first, as there is no fuel on the road.
    season: >-
      Usually open from April to November; ice and storm repairs close sections.
    landmarks:
      - { name: French Broad Overlook, lat: 35.4978, lng: -82.5937, elevationM: 640, distanceKm: 0, checkedAgainst: osm }
      - { name: Bad Fork Valley Overlook, lat: 35.4508, lng: -82.6516, elevationM: 1021, distanceKm: 9.5, checkedAgainst: osm }
      - { name: Mills River Valley Overlook, lat: 35.4427, lng: -82.7197, elevationM: 1245, distanceKm: 17.2, checkedAgainst: osm }
      - { name: Funnel Top Overlook, lat: 35.3954, lng: -82.7628, elevationM: 1501, distanceKm: 24.9, checkedAgainst: osm }
      - { name: Pounding Mill Overlook, lat: 35.3577, lng: -82.7934, elevationM: 1433, distanceKm: 31.2, checkedAgainst: osm }
      - { name: Devil’s Courthouse, lat: 35.305, lng: -82.8995, elevationM: 1665, distanceKm: 46, checkedAgainst: osm }
      - { name: Caney Fork Overlook, lat: 35.3274, lng: -82.9651, elevationM: 1722, distanceKm: 55, checkedAgainst: osm }
      - { name: Richland Balsam Overlook, lat: 35.363, lng: -82.9922, elevationM: 1845, distanceKm: 60.5, checkedAgainst: osm }
      - { name: Steestachee Bald Overlook, lat: 35.4252, lng: -83.0359, elevationM: 1457, distanceKm: 72.6, checkedAgainst: osm }
      - { name: Balsam Gap, lat: 35.4339, lng: -83.0778, elevationM: 1011, distanceKm: 79.3, checkedAgainst: published }
      - { name: Waterrock Knob turning, lat: 35.4578, lng: -83.1408, elevationM: 1743, distanceKm: 92.4, checkedAgainst: osm }
      - { name: Soco Gap Overlook, lat: 35.4944, lng: -83.1555, elevationM: 1340, distanceKm: 99.3, checkedAgainst: osm }
      - { name: Lickstone Overlook, lat: 35.5096, lng: -83.1888, elevationM: 1570, distanceKm: 104.8, checkedAgainst: osm }
      - { name: Big Witch Overlook, lat: 35.525, lng: -83.2224, elevationM: 1268, distanceKm: 109.6, checkedAgainst: osm }
      - { name: Oconaluftee River Overlook, lat: 35.5131, lng: -83.294, elevationM: 670, distanceKm: 120, checkedAgainst: osm }

  - id: icefields-parkway
    name: Icefields Parkway
    region: Alberta, Canada
    lengthKm: 229
    tags: [sweepers, lakes, openViews]
    freeInPack: false
    cyclistBusy: false
    description: >-
      Highway 93 follows the spine of the Rockies from Lake Louise to Jasper,
      past turquoise lakes and glaciers that hang almost over the road. It is
      wide and gently curved, a drive for the scenery, with its one great
      hairpin on the climb to Sunwapta Pass. Motorhomes stop dead for bears, and
      frost heaves ripple the surface. Saskatchewan River Crossing has the only
      fuel, and there is next to no phone signal.
    season: >-
      Best from June to September; services shut in winter, when snow tyres or
      chains are required.
    tolls: A national park pass is required.
    landmarks:
      - { name: Lake Louise junction, lat: 51.4438, lng: -116.2034, elevationM: 1570, distanceKm: 0, checkedAgainst: published }
      - { name: Hector Lake Viewpoint, lat: 51.5874, lng: -116.3096, elevationM: 1830, distanceKm: 18.5, checkedAgainst: published }
      - { name: Crowfoot Glacier Viewpoint, lat: 51.6633, lng: -116.4385, elevationM: 1950, distanceKm: 32.8, checkedAgainst: published }
      - { name: Bow Summit, lat: 51.7205, lng: -116.4951, elevationM: 2069, distanceKm: 40.5, checkedAgainst: published }
      - { name: Waterfowl Lakes, lat: 51.8498, lng: -116.6283, elevationM: 1680, distanceKm: 58.1, checkedAgainst: published }
      - { name: Saskatchewan River Crossing, lat: 51.9729, lng: -116.7455, elevationM: 1440, distanceKm: 76.6, checkedAgainst: published }
      - { name: Weeping Wall, lat: 52.1546, lng: -117.0095, elevationM: 1540, distanceKm: 105.3, checkedAgainst: published }
      - { name: Bridal Veil Falls Viewpoint, lat: 52.1805, lng: -117.0575, elevationM: 1810, distanceKm: 112.8, checkedAgainst: published }
      - { name: Sunwapta Pass, lat: 52.2139, lng: -117.1596, elevationM: 2035, distanceKm: 121.7, checkedAgainst: published }
      - { name: Columbia Icefield, lat: 52.2197, lng: -117.2252, elevationM: 1970, distanceKm: 126.5, checkedAgainst: published }
      - { name: Stutfield Glacier Viewpoint, lat: 52.2742, lng: -117.3085, elevationM: 1675, distanceKm: 135.4, checkedAgainst: published }
      - { name: Sunwapta Falls turning, lat: 52.5377, lng: -117.6417, elevationM: 1400, distanceKm: 175.5, checkedAgainst: published }
      - { name: Athabasca Falls turning, lat: 52.6656, lng: -117.8806, elevationM: 1190, distanceKm: 198.6, checkedAgainst: published }
      - { name: Jasper, lat: 52.8583, lng: -118.0794, elevationM: 1060, distanceKm: 228.7, checkedAgainst: published }

  - id: cabot-trail
    name: Cabot Trail
    region: Nova Scotia, Canada
    lengthKm: 295
    tags: [coastal, sweepers, forest]
    freeInPack: false
    cyclistBusy: false
    description: >-
      This loop of northern Cape Breton links salmon rivers, Acadian fishing
      harbours and Gaelic villages, and saves its best for the Highlands. There
      it climbs straight from the sea over French Mountain, North Mountain and
      Cape Smokey, each with a steep, twisting descent. Clockwise keeps you
      against the hillside, while anticlockwise gives you the ocean lane. Moose
      are a serious danger at dusk, and fog can sit on the plateau while the
      coast is in sun.
    season: >-
      Best from June to October; many fuel stops and inns shut for the winter.
    tolls: >-
      A park pass is needed to stop in Cape Breton Highlands National Park.
    landmarks:
      - { name: Baddeck, lat: 46.1, lng: -60.754, elevationM: 10, distanceKm: 0, checkedAgainst: published }
      - { name: Buckwheat Corner, lat: 46.0942, lng: -60.8667, elevationM: 15, distanceKm: 9.5, checkedAgainst: osm }
      - { name: Middle River, lat: 46.1568, lng: -60.9238, elevationM: 35, distanceKm: 19, checkedAgainst: osm }
      - { name: North East Margaree, lat: 46.3264, lng: -61.0087, elevationM: 31, distanceKm: 42.5, checkedAgainst: osm }
      - { name: Margaree Forks, lat: 46.3329, lng: -61.096, elevationM: 10, distanceKm: 51, checkedAgainst: osm }
      - { name: Margaree Harbour, lat: 46.4332, lng: -61.1064, elevationM: 10, distanceKm: 63, checkedAgainst: osm }
      - { name: Chéticamp, lat: 46.6183, lng: -61.0214, elevationM: 8, distanceKm: 87, checkedAgainst: osm }
      - { name: Cap Rouge, lat: 46.7061, lng: -60.9404, elevationM: 70, distanceKm: 101, checkedAgainst: osm }
      - { name: Skyline Trail, lat: 46.7397, lng: -60.8839, elevationM: 385, distanceKm: 108.5, checkedAgainst: osm }
      - { name: French Mountain, lat: 46.7291, lng: -60.8522, elevationM: 455, distanceKm: 111.5, checkedAgainst: osm }
      - { name: Fishing Cove Look-off, lat: 46.7976, lng: -60.8466, elevationM: 330, distanceKm: 122, checkedAgainst: osm }
      - { name: Pleasant Bay, lat: 46.823, lng: -60.7998, elevationM: 25, distanceKm: 129, checkedAgainst: osm }
      - { name: Lone Shieling, lat: 46.8102, lng: -60.7335, elevationM: 75, distanceKm: 135, checkedAgainst: osm }
      - { name: North Mountain, lat: 46.809, lng: -60.688, elevationM: 445, distanceKm: 139, checkedAgainst: none }
      - { name: Big Intervale, lat: 46.83, lng: -60.6128, elevationM: 50, distanceKm: 147, checkedAgainst: osm }
      - { name: Cape North, lat: 46.8846, lng: -60.506, elevationM: 80, distanceKm: 158, checkedAgainst: osm }
      - { name: Neils Harbour, lat: 46.8104, lng: -60.3316, elevationM: 25, distanceKm: 177, checkedAgainst: osm }
      - { name: Ingonish Beach, lat: 46.6408, lng: -60.4039, elevationM: 15, distanceKm: 203, checkedAgainst: osm }
      - { name: Cape Smokey, lat: 46.5954, lng: -60.3856, elevationM: 270, distanceKm: 212, checkedAgainst: osm }
      - { name: Foot of Cape Smokey, lat: 46.5774, lng: -60.3892, elevationM: 45, distanceKm: 215.3, checkedAgainst: osm }
      - { name: Indian Brook, lat: 46.3699, lng: -60.5341, elevationM: 10, distanceKm: 244, checkedAgainst: osm }
      - { name: North River Bridge, lat: 46.3067, lng: -60.6237, elevationM: 10, distanceKm: 260, checkedAgainst: osm }
      - { name: St Anns, lat: 46.2083, lng: -60.5938, elevationM: 25, distanceKm: 276, checkedAgainst: osm }
      - { name: Baddeck, lat: 46.1, lng: -60.754, elevationM: 10, distanceKm: 295, checkedAgainst: published }
