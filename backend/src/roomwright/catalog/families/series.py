"""The range names that open product names. Product ids contain them, so only append."""

import zlib

_NAMES = {
    "nordic": """Arden Alvik Birka Brenna Dalby Eira Elvdal Fjell Frey Halden Hovik Isak Jora
        Kalmar Kelda Larvik Linnea Lofta Maren Molde Narvik Njord Odda Orsa Rauma Runa Saga Selje
        Signe Skagen Solvei Tindra Torne Tove Ulla Vanna Vidar Voss Ylva Ystad""",
    "studio": """Cove Apex Axis Bevel Cadence Chord Datum Delta Echo Facet Flux Frame Grid Helix
        Index Ion Kern Lumen Matrix Meter Mode Nova Offset Orbit Pivot Pixel Plane Prism Quanta
        Radian Ratio Scope Serif Signal Tangent Tempo Vector Vertex Volt Zenith""",
    "loft": """Hale Anvil Bowery Boiler Brick Canal Cinder Cobble Crane Depot Derrick Dock Ember
        Flint Forge Foundry Gantry Girder Harlem Hoist Ingot Kiln Lathe Mason Mill Piston Quarry
        Rivet Sawyer Shaft Slate Smelt Tanner Tinker Tram Truss Viaduct Weld Wharf Yard""",
    "heritage": """Ashby Alcott Amberley Bampton Belvoir Bramley Burford Chilton Corfe Cranleigh
        Dorset Dunster Elmley Evesham Farley Frome Harrow Haworth Ilkley Kelmscot Kendal Lacock
        Ledbury Ludlow Marlow Melrose Norbury Oakham Painswick Penrose Ripon Romsey Selby
        Sherborne Tetbury Thirsk Upton Wells Whitby Witney""",
    "midcentury": """Astro Alden Arlo Bebop Betty Calypso Carmel Clyde Comet Dean Dixie Doris Ellis
        Fargo Felix Gemini Gene Hank Harvey Ida Jet Jive Lenny Lois Mambo Marlon Milo Nash Otis
        Palmer Peggy Reno Rex Rocket Rudy Sedona Tahoe Tango Vera Wanda""",
    "coastal": """Bay Anchor Atoll Beacon Breeze Brine Cape Cay Coral Cowrie Dune Eddy Estuary
        Fathom Ferry Gull Harbour Haven Heron Inlet Isle Jetty Keel Kelp Lagoon Lido Marina
        Mooring Oyster Pebble Pier Plover Reef Sail Samphire Shoal Surf Tern Tide Wave""",
    "luxe": """Aurelia Adele Allegra Amalfi Bellini Bijou Camille Capri Celeste Colette Cosima
        Delphine Elodie Estelle Fleur Gala Garnet Giselle Isadora Jasper Juno Lucia Maxime Mirabel
        Monaco Noelle Odette Onyx Opal Ophelia Paloma Pearl Riviera Sabine Seraphine Siena Topaz
        Valencia Verona Vivienne""",
    "zen": """Aki Ame Asa Chiba Ensho Fuji Hana Haru Hikari Hinoki Hoshi Ishi Izumi Kaede Kawa Kaze
        Kiri Koya Kumo Kyo Matsu Midori Mizu Mori Nagi Nami Nara Niwa Ren Sato Shima Sora Sugi
        Sumi Take Tani Tsuki Umi Yama Yuki""",
}

SERIES_NAMES = {brand_id: tuple(names.split()) for brand_id, names in _NAMES.items()}
_ALL_NAMES = tuple(name for names in SERIES_NAMES.values() for name in names)


def get_series_name(key: str) -> str:
    return _ALL_NAMES[zlib.crc32(key.encode()) % len(_ALL_NAMES)]
