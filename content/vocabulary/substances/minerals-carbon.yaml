families: [mineral-dusts]
entries:
  - name: graphite
    cas: { 7782-42-5: tsca }
    synonyms: [poussières de graphite, graphite naturel, graphite synthétique]
    links:
      RG-25: graphitose
      RA-22: graphitose
  - name: poussières de houille
    synonyms: [poussières de charbon, houille, charbon minéral, anthracite, coal dust]
    links:
      RG-25: poussières de houille
      RG-91: Travaux au fond dans les mines de charbon
      RG-93: particules en circulation dans les puits de mine de charbon
