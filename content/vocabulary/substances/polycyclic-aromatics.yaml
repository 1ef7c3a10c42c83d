families: [petroleum-coal]
classes:
  - id: coal-oil-constituents
    label: constituants des huiles de houille
    links: { RG-16: huiles de houille, RA-35: huiles de houille }
  - id: polycyclic-aromatics
    label: HAP des goudrons, des brais et des suies
    links:
      RG-16: goudrons de houille
      RG-16bis: provoquées par les goudrons de houille
      RA-35: goudrons de houille
      RA-35bis: goudrons de houille
      RG-36bis: suies de combustion de produits pétroliers
      RA-25bis: suies de combustion de produits pétroliers
entries:
  - name: naphtalène
    cas: { 91-20-3: clp }
    synonyms: [naphtaline, naphthalene]
    classes: [coal-oil-constituents]
  - name: acénaphtène
    cas: { 83-32-9: sandre }
    synonyms: [acenaphthene]
    classes: [coal-oil-constituents]
  - name: acénaphtylène
    cas: { 208-96-8: sandre }
    synonyms: [acenaphthylene]
    classes: [coal-oil-constituents]
  - name: anthracène
    cas: { 120-12-7: sandre }
    classes: [coal-oil-constituents]
  - name: phénanthrène
    cas: { 85-01-8: sandre }
    classes: [coal-oil-constituents]
  - name: fluoranthène
    cas: { 206-44-0: sandre }
    classes: [coal-oil-constituents]
  - name: pyrène
    cas: { 129-00-0: sandre }
    classes: [coal-oil-constituents]
  - name: hydrocarbures aromatiques polycycliques
    synonyms: [HAP, PAH, HPA, polycyclic aromatic hydrocarbons]
    classes: [polycyclic-aromatics]
  - name: benzo[a]pyrène
    cas: { 50-32-8: clp }
    synonyms: [benzopyrène, BaP, '3,4-benzopyrène']
    classes: [polycyclic-aromatics, skin-sensitisers]
  - name: benzo[e]pyrène
    cas: { 192-97-2: clp }
    classes: [polycyclic-aromatics]
  - name: benzo[a]anthracène
    cas: { 56-55-3: clp }
    synonyms: ['benz[a]anthracene']
    classes: [polycyclic-aromatics]
  - name: benzo[b]fluoranthène
    cas: { 205-99-2: sandre }
    classes: [polycyclic-aromatics]
  - name: benzo[j]fluoranthène
    cas: { 205-82-3: clp }
    classes: [polycyclic-aromatics]
  - name: benzo[k]fluoranthène
    cas: { 207-08-9: clp }
    classes: [polycyclic-aromatics]
  - name: benzo[ghi]pérylène
    cas: { 191-24-2: sandre }
    classes: [polycyclic-aromatics]
  - name: dibenzo[a,h]anthracène
    cas: { 53-70-3: clp }
    synonyms: ['dibenz[a,h]anthracene']
    classes: [polycyclic-aromatics]
  - name: indéno[1,2,3-cd]pyrène
    cas: { 193-39-5: sandre }
    classes: [polycyclic-aromatics]
  - name: chrysène
    cas: { 218-01-9: clp }
    classes: [polycyclic-aromatics]
