families: [petroleum-coal]
classes:
  - id: coal-tars
    label: goudrons de houille
    links:
      RG-16: goudrons de houille
      RG-16bis: provoquées par les goudrons de houille
      RA-35: goudrons de houille
      RA-35bis: goudrons de houille
  - id: coal-pitches
    label: brais de houille
    links:
      RG-16: brais de houille
      RG-16bis: les brais de houille et les suies
      RA-35: brais de houille
      RA-35bis: brais de houille
  - id: coal-oils
    label: huiles de houille
    links:
      RG-16: huiles de houille
      RG-16bis: huiles de houille
      RA-35: huiles de houille
      RA-35bis: huiles de houille
  - id: coal-soots
    label: suies de combustion du charbon
    links:
      RG-16: suies de combustion du charbon
      RG-16bis: suies de combustion du charbon
      RA-35: suies de combustion du charbon
      RA-35bis: suies de combustion du charbon
  - id: petroleum-soots
    label: suies de combustion des produits pétroliers
    links:
      RG-36bis: suies de combustion de produits pétroliers
      RA-25bis: suies de combustion de produits pétroliers
entries:
  - name: goudron de houille
    cas: { 8007-45-2: clp, 65996-89-6: clp, 65996-90-9: clp }
    synonyms: [goudron, coaltar, goudron de cokerie]
    classes: [coal-tars]
  - name: bitume goudron
    synonyms: [bitume goudronné, enrobé au goudron]
    classes: [coal-tars]
    links: { RG-16bis: bitumes goudrons }
  - name: brai de houille
    cas: { 65996-93-2: clp, 61789-60-4: clp, 121575-60-8: clp, 94114-13-3: clp, 90669-57-1: clp }
    synonyms: [brai, brai de goudron de houille, coal tar pitch, peinture au brai, poix]
    classes: [coal-pitches]
  - name: huiles de houille
    cas: { 65996-92-1: clp, 65996-91-0: clp, 90640-86-1: clp }
    synonyms: [huile de goudron, distillats de goudron de houille]
    classes: [coal-oils]
  - name: créosote
    cas: { 8001-58-9: clp, 61789-28-4: clp, 70321-79-8: clp, 70321-80-1: clp }
    synonyms: [huile de créosote, bois créosoté, traverses créosotées, carbonyle, creosote oil]
    classes: [coal-oils]
  - name: huile anthracénique
    cas: { 90640-80-5: clp, 90640-81-6: clp, 90640-82-7: clp }
    synonyms: [huile d'anthracène, anthracene oil]
    classes: [coal-oils]
  - name: huile acénaphténique
    cas: { 90640-84-9: clp, 90640-85-0: clp }
    synonyms: [huile de lavage de cokerie]
    classes: [coal-oils]
  - name: huile phénolique
    cas: { 65996-82-9: clp }
    synonyms: [huile carbolique]
    classes: [coal-oils]
  - name: huile naphtalénique
    cas: { 84650-04-4: clp }
    classes: [coal-oils]
  - name: huile chrysénique
    classes: [coal-oils]
  - name: suie de charbon
    synonyms: [suie de houille]
    classes: [coal-soots]
  - name: suie de fioul
    synonyms: [suie de mazout, suie de produits pétroliers]
    classes: [petroleum-soots]
  - name: suie
    synonyms: [suies, soot]
    classes: [petroleum-soots, coal-soots]
