families: [mineral-dusts]
classes:
  - id: asbestos
    label: amiante
    links:
      RG-30: poussières d'amiante
      RG-30bis: poussières d'amiante
      RG-30ter: poussières d'amiante
      RA-47: poussières d'amiante
      RA-47bis: poussières d'amiante
      RA-47ter: poussières d'amiante
entries:
  - name: amiante
    cas: { 1332-21-4: tsca, 132207-32-0: clp, 77536-66-4: clp, 77536-67-5: clp, 77536-68-6: clp }
    synonyms:
      [
        asbeste,
        asbestos,
        fibres d'amiante,
        poussières d'amiante,
        matériaux amiantés,
        matériaux contenant de l'amiante,
        roches amiantifères,
      ]
    classes: [asbestos]
  - name: chrysotile
    cas: { 12001-29-5: sandre }
    synonyms: [amiante blanc, amiante serpentine, amiante chrysotile, white asbestos]
    classes: [asbestos]
  - name: amosite
    cas: { 12172-73-5: sandre }
    synonyms: [amiante brun, amiante amosite, brown asbestos]
    classes: [asbestos]
  - name: crocidolite
    cas: { 12001-28-4: sandre }
    synonyms: [amiante bleu, amiante crocidolite, blue asbestos]
    classes: [asbestos]
  - name: amiante trémolite
    synonyms: [trémolite, tremolite asbestos]
    classes: [asbestos]
  - name: amiante actinolite
    cas: { 12172-67-7: sandre }
    synonyms: [actinolite, actinolite asbestos]
    classes: [asbestos]
  - name: amiante anthophyllite
    cas: { 17068-78-9: sandre }
    synonyms: [anthophyllite, anthophyllite asbestos]
    classes: [asbestos]
  - name: amiante amphibole
    synonyms: [amphiboles]
    classes: [asbestos]
  - name: amiante-ciment
    synonyms:
      [
        fibrociment,
        plaques de fibrociment,
        Eternit,
        Everite,
        asbestos cement,
        tôle ondulée amiantée,
      ]
    classes: [asbestos]
    links: { RG-30: amiante-ciment }
  - name: amiante projeté
    synonyms: [flocage amianté, flocage, sprayed asbestos]
    classes: [asbestos]
    links:
      RG-30: amiante projeté
      RA-47: amiante projeté
  - name: calorifugeage amianté
    synonyms: [calorifuge amianté, tresse d'amiante, carton d'amiante, joints en amiante]
    classes: [asbestos]
  - name: garnitures de friction amiantées
    synonyms:
      [
        garnitures de frein amiantées,
        plaquettes de frein amiantées,
        garnitures d'embrayage amiantées,
      ]
    classes: [asbestos]
  - name: revêtements amiantés
    synonyms: [dalles vinyle-amiante, colle amiantée, enduit amianté, enrobés amiantés]
    classes: [asbestos]
