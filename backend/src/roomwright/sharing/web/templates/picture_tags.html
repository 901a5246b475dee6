<meta property="og:image" content="$picture_url" />
<meta property="og:image:alt" content="Floor plan of $name" />
<meta name="twitter:card" content="summary_large_image" />
