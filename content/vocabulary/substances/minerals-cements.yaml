families: [mineral-dusts]
classes:
  - id: cements
    label: ciments
    links:
      RG-8: Affections causées par les ciments
      RA-14: Affections causées par les ciments
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
entries:
  - name: ciment
    synonyms:
      [
        poussières de ciment,
        ciment frais,
        laitance de ciment,
        coulis de ciment,
        ciment prompt,
        alumino-silicates de calcium,
        cement,
      ]
    classes: [cements]
  - name: ciment Portland
    cas: { 65997-15-1: tsca }
    synonyms: [clinker, clinker de ciment Portland, ciment gris, ciment blanc, Portland cement]
    classes: [cements]
  - name: ciment alumineux
    cas: { 65997-16-2: tsca }
    synonyms: [ciment fondu, ciment d'aluminates de calcium, calcium aluminate cement]
    classes: [cements]
  - name: poussières de four de cimenterie
    cas: { 68475-76-3: tsca }
    synonyms: [cement kiln dust, flue dust]
    classes: [cements]
  - name: silicate tricalcique
    cas: { 12168-85-3: tsca }
    synonyms: [alite, tricalcium silicate]
    classes: [cements]
  - name: silicate bicalcique
    cas: { 10034-77-2: tsca }
    synonyms: [bélite, dicalcium silicate]
    classes: [cements]
  - name: aluminate tricalcique
    cas: { 12042-78-3: tsca }
    synonyms: [tricalcium aluminate]
    classes: [cements]
  - name: aluminoferrite tétracalcique
    cas: { 12068-35-8: tsca }
    synonyms: [tetracalcium aluminoferrite]
    classes: [cements]
  - name: béton
    synonyms: [poussières de béton, concrete]
    classes: [cements, siliceous-materials]
  - name: mortier
    synonyms: [mortier-colle, colle à carrelage, enduit de ragréage, mortar]
    classes: [cements, siliceous-materials]
  - name: béton frais
    synonyms: [béton prêt à l'emploi, mortier frais, wet concrete]
    classes: [cements]
