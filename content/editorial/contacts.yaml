# A contact takes the fields of its network, and can override them. `area` replaces {area} in the
# network's label. A phone number needs a source dated 2024 or later.
networks:
  cpam:
    label: Votre caisse primaire d’assurance maladie (CPAM)
    actorKind: fund
    scheme: general
    phone: '3646'
    web: https://www.ameli.fr/assure/adresses-et-contacts
    source: service-public-phones
  cgss:
    label: Caisse générale de sécurité sociale (CGSS) de {area}
    actorKind: fund
    scheme: both
    phone: '3646'
    source: cgss-contacts
  cssm:
    label: Caisse de sécurité sociale de Mayotte (CSSM), appels depuis Mayotte
    actorKind: fund
    scheme: general
    phone: 02 69 61 91 91
    web: https://www.cssm.fr/
    source: service-public-phones
  msa:
    label: MSA {area}
    actorKind: fund
    scheme: agricultural
    source: dinum-domains
  carsat:
    label: Carsat {area}
    actorKind: prevention
    scheme: general
    source: third-party-links
  cramif:
    label: Caisse régionale d’assurance maladie d’Île-de-France (Cramif)
    actorKind: prevention
    scheme: general
    web: https://www.cramif.fr/
    source: service-public-cramif
  inspection:
    label: Inspection du travail ({area})
    actorKind: administration
    scheme: both
    source: dinum-domains

regions:
  Auvergne-Rhône-Alpes:
    - { network: cpam }
    - { network: msa, area: Ain-Rhône, web: https://ain-rhone.msa.fr }
    - { network: msa, area: 'Alpes du Nord (38, 73, 74)', web: https://alpesdunord.msa.fr }
    - { network: msa, area: Ardèche Drôme Loire, web: https://ardechedromeloire.msa.fr }
    - { network: msa, area: Auvergne, web: https://auvergne.msa.fr }
    - { network: carsat, area: 'Auvergne (03, 15, 43, 63)', web: https://www.carsat-auvergne.fr }
    - network: inspection
      area: DREETS Auvergne-Rhône-Alpes
      web: https://auvergne-rhone-alpes.dreets.gouv.fr

  Bourgogne-Franche-Comté:
    - { network: cpam }
    - { network: msa, area: Bourgogne, web: https://bourgogne.msa.fr }
    - { network: msa, area: Franche-Comté, web: https://franchecomte.msa.fr }
    - network: carsat
      area: Bourgogne-Franche-Comté
      web: https://www.carsat-bfc.fr
      source: dinum-domains
    - network: inspection
      area: DREETS Bourgogne-Franche-Comté
      web: https://bourgogne-franche-comte.dreets.gouv.fr

  Bretagne:
    - { network: cpam }
    - { network: msa, area: 'Armorique (22, 29)', web: https://armorique.msa.fr }
    - { network: msa, area: 'Portes de Bretagne (35, 56)', web: https://portesdebretagne.msa.fr }
    - { network: carsat, area: Bretagne, web: https://www.carsat-bretagne.fr }
    - { network: inspection, area: DREETS Bretagne, web: https://bretagne.dreets.gouv.fr }

  Centre-Val de Loire:
    - { network: cpam }
    - { network: msa, area: 'Beauce Cœur de Loire (18, 28, 45)', web: https://bcl.msa.fr }
    - { network: msa, area: 'Berry-Touraine (36, 37, 41)', web: https://berry-touraine.msa.fr }
    - network: inspection
      area: DREETS Centre-Val de Loire
      web: https://centre-val-de-loire.dreets.gouv.fr

  Corse:
    - { network: cpam }
    - { network: msa, area: Corse, web: https://corse.msa.fr }
    - &carsatSudEst { network: carsat, area: Sud-Est, web: https://www.carsat-sudest.fr }
    - { network: inspection, area: DREETS Corse, web: https://corse.dreets.gouv.fr }

  # No MSA for departments 57, 67 and 68: a local scheme insures their agricultural workers.
  Grand Est:
    - { network: cpam }
    - { network: msa, area: 'Lorraine (54, 88)', web: https://lorraine.msa.fr }
    - { network: msa, area: Marne Ardennes Meuse, web: https://marne-ardennes-meuse.msa.fr }
    - { network: msa, area: 'Sud Champagne (10, 52)', web: https://sudchampagne.msa.fr }
    - { network: carsat, area: Alsace-Moselle, web: https://www.carsat-alsacemoselle.fr }
    - network: carsat
      area: Nord-Est (08, 10, 51, 52, 54, 55, 88)
      web: https://www.carsat-nordest.fr
    - { network: inspection, area: DREETS Grand Est, web: https://grand-est.dreets.gouv.fr }

  Guadeloupe:
    - { network: cgss, area: Guadeloupe, web: https://www.cgss-guadeloupe.fr/ }
    - { network: inspection, area: DEETS Guadeloupe, web: https://guadeloupe.deets.gouv.fr }

  Guyane:
    - { network: cgss, area: Guyane, web: https://www.cgss-guyane.fr/ }
    - { network: inspection, area: services de l’État en Guyane, web: https://guyane.deets.gouv.fr }

  Hauts-de-France:
    - { network: cpam }
    - { network: msa, area: Nord-Pas-de-Calais, web: https://nord-pasdecalais.msa.fr }
    - { network: msa, area: Picardie, web: https://picardie.msa.fr }
    - { network: carsat, area: Hauts-de-France, web: https://www.carsat-hdf.fr }
    - network: inspection
      area: DREETS Hauts-de-France
      web: https://hauts-de-france.dreets.gouv.fr

  Île-de-France:
    - { network: cpam }
    - { network: msa, area: Île-de-France, web: https://iledefrance.msa.fr }
    - { network: cramif }
    - { network: inspection, area: DRIEETS Île-de-France, web: https://idf.drieets.gouv.fr }

  La Réunion:
    - { network: cgss, area: La Réunion, web: https://www.cgss.re/ }
    - { network: inspection, area: DEETS La Réunion, web: https://reunion.deets.gouv.fr }

  Martinique:
    - { network: cgss, area: Martinique, web: https://cgss-martinique.fr/ }
    - { network: inspection, area: DEETS Martinique, web: https://martinique.deets.gouv.fr }

  Mayotte:
    - { network: cssm }
    - { network: inspection, area: DEETS Mayotte, web: https://mayotte.deets.gouv.fr }

  Normandie:
    - { network: cpam }
    - { network: msa, area: 'Côtes Normandes (14, 50)', web: https://cotesnormandes.msa.fr }
    - { network: msa, area: Haute-Normandie, web: https://hautenormandie.msa.fr }
    - &msaMayenneOrneSarthe
      network: msa
      area: Mayenne-Orne-Sarthe
      web: https://mayenne-orne-sarthe.msa.fr
    - { network: carsat, area: Normandie, web: https://www.carsat-normandie.fr }
    - { network: inspection, area: DREETS Normandie, web: https://normandie.dreets.gouv.fr }

  Nouvelle-Aquitaine:
    - { network: cpam }
    - { network: msa, area: Charentes, web: https://charentes.msa.fr, source: third-party-links }
    - { network: msa, area: Dordogne Lot-et-Garonne, web: https://dlg.msa.fr }
    - { network: msa, area: Gironde, web: https://gironde.msa.fr }
    - { network: msa, area: Limousin, web: https://limousin.msa.fr }
    - { network: msa, area: 'Poitou (79, 86)', web: https://poitou.msa.fr }
    - { network: msa, area: 'Sud Aquitaine (40, 64)', web: https://sudaquitaine.msa.fr }
    - network: carsat
      area: Aquitaine (24, 33, 40, 47, 64)
      web: https://www.carsat-aquitaine.fr
    - network: carsat
      area: Centre-Ouest (16, 17, 19, 23, 79, 86, 87)
      web: https://www.carsat-centreouest.fr
    - network: inspection
      area: DREETS Nouvelle-Aquitaine
      web: https://nouvelle-aquitaine.dreets.gouv.fr

  Occitanie:
    - { network: cpam }
    - { network: msa, area: 'Grand Sud (11, 66)', web: https://grandsud.msa.fr }
    - { network: msa, area: 'Languedoc (30, 34, 48)', web: https://languedoc.msa.fr }
    - { network: msa, area: 'Midi-Pyrénées Nord (12, 46, 81, 82)', web: https://mpn.msa.fr }
    - { network: msa, area: 'Midi-Pyrénées Sud (09, 31, 32, 65)', web: https://mps.msa.fr }
    - { network: carsat, area: Languedoc-Roussillon, web: https://www.carsat-lr.fr }
    - { network: carsat, area: Midi-Pyrénées, web: https://www.carsat-mp.fr }
    - { network: inspection, area: DREETS Occitanie, web: https://occitanie.dreets.gouv.fr }

  Pays de la Loire:
    - { network: cpam }
    - { network: msa, area: Loire-Atlantique Vendée, web: https://loire-atlantique-vendee.msa.fr }
    - { network: msa, area: Maine-et-Loire, web: https://maineetloire.msa.fr }
    - *msaMayenneOrneSarthe
    - { network: carsat, area: Pays de la Loire, web: https://www.carsat-pl.fr }
    - network: inspection
      area: DREETS Pays de la Loire
      web: https://pays-de-la-loire.dreets.gouv.fr

  Provence-Alpes-Côte d’Azur:
    - { network: cpam }
    - { network: msa, area: 'Alpes-Vaucluse (04, 05, 84)', web: https://alpes-vaucluse.msa.fr }
    - { network: msa, area: 'Provence Azur (06, 13, 83)', web: https://provenceazur.msa.fr }
    - *carsatSudEst
    - network: inspection
      area: DREETS Provence-Alpes-Côte d’Azur
      web: https://paca.dreets.gouv.fr
