families: [allergens]
classes:
  - id: sesquiterpene-plants
    label: plantes contenant des lactones sesquiterpéniques
    links: { RG-65: Plantes contenant des lactones sesquiterpéniques }
  - id: alliums
    label: alliacées
    links: { RG-65: Alliacées (notamment ail et oignon) }
entries:
  - name: lactones sesquiterpéniques
    synonyms: [astéracées, alantolactone, costunolide, parthénolide]
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: artichaut
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: arnica
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: chrysanthème
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: camomille
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: laurier noble
    synonyms: [laurier-sauce, huile de laurier]
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: saussurea
    synonyms: [costus]
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: frullania
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: tulipier
    synonyms: [bois de tulipier]
    classes: [sesquiterpene-plants, skin-sensitisers, wood-dusts]
  - name: armoise
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: dahlia
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: tournesol
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: chicorée
    synonyms: [endive]
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: laitue
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: pissenlit
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: marguerite
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: tanaisie
    classes: [sesquiterpene-plants, skin-sensitisers]
  - name: ambroisie
    classes: [sesquiterpene-plants, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: pollens et spores }
  - name: primevère
    synonyms: [primula, primine]
    classes: [skin-sensitisers]
    links: { RG-65: primevère }
  - name: tulipe
    synonyms: [bulbes de tulipe, tulipaline]
    classes: [skin-sensitisers]
    links: { RG-65: tulipe }
  - name: alstroemère
    synonyms: [alstroemeria]
    classes: [skin-sensitisers]
  - name: baume du Pérou
    cas: { 8007-00-9: tsca }
    synonyms: [Myroxylon pereirae, balsam of Peru]
    classes: [skin-sensitisers]
    links: { RG-65: Baume de Pérou }
  - name: urushiol
    synonyms: [laque de Chine, laque du Japon]
    classes: [skin-sensitisers]
    links: { RG-65: Urushiol (laque de Chine) }
  - name: ail
    synonyms: [garlic]
    classes: [alliums, skin-sensitisers]
  - name: oignon
    synonyms: [onion]
    classes: [alliums, skin-sensitisers]
  - name: échalote
    classes: [alliums, skin-sensitisers]
  - name: poireau
    classes: [alliums, skin-sensitisers]
  - name: ciboulette
    classes: [alliums, skin-sensitisers]
